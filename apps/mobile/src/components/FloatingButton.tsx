import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "../theme/createStyles";
import { COMPACT_FONT_SCALE, spacing } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { VARIANT_COLORS } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const BUTTON_SIZE = 54;

/** The space that a list leaves below its last row, so that the button covers nothing. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.lg;

interface FloatingButtonProps {
  icon: LucideIcon;
  label: string;
  showsLabel?: boolean;
  /** "tonal" while another button is the main action. */
  variant?: "primary" | "tonal";
  onPress: () => void;
}

export function FloatingButton({
  icon,
  label,
  showsLabel = false,
  variant = "primary",
  onPress,
}: FloatingButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const marginBottom = isAboveTabBar ? 0 : insets.bottom;

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { marginBottom, backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={22} color={foreground} />
      {showsLabel && (
        <Text weight="semibold" color={foreground} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: BUTTON_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: 18,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
