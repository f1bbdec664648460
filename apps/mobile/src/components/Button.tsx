import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { type ColorName, radius, spacing } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export const VARIANT_COLORS = {
  primary: { foreground: "onPrimary", background: "primary" },
  secondary: { foreground: "onSurface", background: "surfaceVariant" },
  tonal: { foreground: "primary", background: "primaryContainer" },
  destructive: { foreground: "surface", background: "error" },
  header: { foreground: "header", background: "onHeader" },
  disabled: { foreground: "onSurfaceMuted", background: "surfaceVariant" },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: "regular" | "small";
  icon?: LucideIcon;
  isLoading?: boolean;
  disabled?: boolean;
}

/** Paper's button truncates its label to one line, which fails at large text sizes. */
export function Button({
  label,
  onPress,
  disabled = false,
  variant = disabled ? "disabled" : "primary",
  size = "regular",
  icon,
  isLoading = false,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      hitSlop={spacing.xs}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }]}
    >
      {isLoading && <ActivityIndicator size={16} color={colors[foreground]} />}
      {!isLoading && icon && (
        <Icon icon={icon} size={size === "small" ? 16 : 20} color={foreground} />
      )}
      <Text
        variant={size === "small" ? "body" : "bodyLarge"}
        weight="semibold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.sm },
  regular: {
    minHeight: 50,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.control,
  },
  small: {
    minHeight: 36,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radius.avatar,
  },
  label: { flexShrink: 1 },
});
