import type { ReactNode } from "react";
import { type AccessibilityProps, PixelRatio, StyleSheet, View } from "react-native";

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
  /** A value or label beside the texts. It moves below them when they need the width. */
  accessory?: ReactNode;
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
  accessory,
  trailing,
  ...containerProps
}: ListRowProps) {
  // Two lines of enlarged text would hold only a few words.
  const maxLineCount = PixelRatio.getFontScale() > 1 ? undefined : 2;
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container {...containerProps} style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text weight={titleWeight} color={titleColor} numberOfLines={maxLineCount}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="bodySmall" color={subtitleColor} numberOfLines={maxLineCount}>
              {subtitle}
            </Text>
          )}
        </View>
        {accessory}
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
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
