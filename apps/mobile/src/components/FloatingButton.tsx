import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "../theme/createStyles";
import { COMPACT_FONT_SCALE, spacing } from "../theme/tokens";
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
  onPress: () => void;
}

export function FloatingButton({ icon, label, showsLabel = false, onPress }: FloatingButtonProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const marginBottom = isAboveTabBar ? 0 : insets.bottom;

  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { marginBottom }]}>
      <Icon icon={icon} size={22} color="onPrimary" />
      {showsLabel && (
        <Text weight="semibold" color="onPrimary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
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
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
