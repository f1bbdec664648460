import { StyleSheet, View } from "react-native";

import { type ColorName, spacing } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { Text } from "./Text";

interface LabeledDividerProps {
  text: string;
  color?: ColorName;
}

/** A line across a list, with `text` at its center. */
export function LabeledDivider({ text, color = "onSurfaceMuted" }: LabeledDividerProps) {
  const lineStyle = [styles.line, { backgroundColor: useTheme().colors[color] }];
  return (
    <View style={styles.row}>
      <View style={lineStyle} />
      <Text role="heading" variant="caption" weight="semibold" color={color} style={styles.text}>
        {text}
      </Text>
      <View style={lineStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
  line: { flex: 1, height: 1, opacity: 0.25 },
  text: { flexShrink: 1 },
});
