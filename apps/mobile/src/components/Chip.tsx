import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";

import type { ToneName } from "../theme/themes";
import { MIN_TOUCH_SIZE, radius, spacing } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const CHIP_HEIGHT = 34;

interface ChipProps extends AccessibilityProps {
  text: string;
  onPress: () => void;
  tone?: ToneName;
  leadingIcon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

/** A pressable pill, for a choice, a filter or a removable value. */
export function Chip({
  text,
  tone = "neutral",
  leadingIcon: LeadingIcon,
  trailingIcon: TrailingIcon,
  ...props
}: ChipProps) {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <Touchable
      {...props}
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      style={[styles.chip, { backgroundColor: background }]}
    >
      {LeadingIcon && <LeadingIcon size={15} color={foreground} />}
      <Text variant="label" numberOfLines={1} style={[styles.text, { color: foreground }]}>
        {text}
      </Text>
      {TrailingIcon && <TrailingIcon size={15} color={foreground} />}
    </Touchable>
  );
}

export function ChipRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    flexShrink: 1,
    gap: spacing.xs + 2,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  text: { flexShrink: 1 },
});
