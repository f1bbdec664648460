import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import type { ToneName } from "../theme/themes";
import { radius, spacing } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { Text } from "./Text";

interface LabelProps {
  text: string;
  tone: ToneName;
  icon?: LucideIcon;
  size?: "regular" | "small";
}

/** A small tinted marker, such as a tag or a role. */
export function Label({ text, tone, icon: Glyph, size = "regular" }: LabelProps) {
  const { foreground, background } = useTheme().tones[tone];
  return (
    <View style={[styles.label, styles[size], { backgroundColor: background }]}>
      {Glyph && <Glyph size={12} color={foreground} strokeWidth={2.4} />}
      <Text
        variant="caption"
        weight="semibold"
        numberOfLines={1}
        style={[styles.text, { color: foreground }]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    maxWidth: "100%",
    borderRadius: radius.chip,
  },
  regular: { paddingHorizontal: spacing.sm, paddingVertical: 3 },
  small: { paddingHorizontal: 6, paddingVertical: 1 },
  text: { flexShrink: 1 },
});
