import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";

/** Places its children at opposite ends of a line, and wraps them when they do not fit. */
export function SplitRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
