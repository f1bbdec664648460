import type { LucideIcon } from "lucide-react-native";

import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { createStyles } from "../../theme/createStyles";
import { type ColorName, radius, spacing } from "../../theme/tokens";
import { useHasLargeText } from "../../theme/useHasLargeText";
import { useIsNarrowScreen } from "../../theme/useIsNarrowScreen";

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
  const hasLargeText = useHasLargeText();

  return (
    <Touchable
      aria-label={`${title}, ${detail}`}
      onPress={onPress}
      style={[styles.card, isNarrow && styles.narrowCard, hasLargeText && styles.largeTextCard]}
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
    minWidth: 83,
    padding: spacing.sm + 2,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  narrowCard: { minWidth: 0, alignItems: "center", paddingLeft: 3, paddingRight: 3 },
  largeTextCard: { paddingLeft: spacing.md, paddingRight: spacing.md },
  title: { marginTop: spacing.xs + 2, letterSpacing: -0.2 },
  detail: { letterSpacing: -0.2 },
}));
