import type { LucideIcon } from "lucide-react-native";
import { useWindowDimensions } from "react-native";

import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { createStyles } from "../../theme/createStyles";
import { type ColorName, radius, spacing } from "../../theme/tokens";
import { useIsNarrowScreen } from "../../theme/useIsNarrowScreen";

// Four cards fill a screen of 390 or 320 pt. Larger text widens them all, and their row scrolls.
const BASE_WIDTH = 83;
const NARROW_BASE_WIDTH = 69;

interface ShortcutCardProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  /** Colors the icon and the detail when something awaits the user. */
  highlightColor?: ColorName;
  onPress: () => void;
}

export function ShortcutCard({ icon, title, detail, highlightColor, onPress }: ShortcutCardProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const width = (isNarrow ? NARROW_BASE_WIDTH : BASE_WIDTH) * useWindowDimensions().fontScale;

  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      onPress={onPress}
      style={[styles.card, isNarrow && styles.narrowCard, { width }]}
    >
      <Icon icon={icon} color={highlightColor ?? "onSurface"} />
      <Text variant={isNarrow ? "caption" : "label"} weight="semibold" style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color={highlightColor ?? "onSurfaceMuted"} style={styles.detail}>
        {detail}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    paddingVertical: spacing.sm + 2,
    paddingLeft: spacing.sm + 1,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  narrowCard: { alignItems: "center", paddingLeft: 0 },
  title: { marginTop: spacing.xs + 2, letterSpacing: -0.2 },
  detail: { letterSpacing: -0.2 },
}));
