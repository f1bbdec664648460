import type { LucideIcon } from "lucide-react-native";
import { PixelRatio, StyleSheet, View } from "react-native";

import { useMaxFontScale } from "../theme/CompactTextProvider";
import { type ColorName, spacing } from "../theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface IconTextProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
}

/** A caption with a small leading icon. */
export function IconText({ icon, text, color = "onSurfaceMuted" }: IconTextProps) {
  const fontScale = Math.min(PixelRatio.getFontScale(), useMaxFontScale() ?? Infinity);
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={14 * fontScale} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs + 1, flexShrink: 1 },
  text: { flexShrink: 1 },
});
