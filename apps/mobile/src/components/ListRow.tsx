import type { ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";

import { type ColorName, spacing } from "../theme/tokens";
import { Text, type TextProps } from "./Text";
import { Touchable } from "./Touchable";

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  titleWeight?: TextProps["weight"];
  subtitle?: string;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  titleWeight = "semibold",
  subtitle,
  subtitleColor = "onSurfaceMuted",
  leading,
  trailing,
  ...containerProps
}: ListRowProps) {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container {...containerProps} style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <Text weight={titleWeight} color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="bodySmall" color={subtitleColor} numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  texts: { flex: 1 },
});
