import type { ReactElement } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";

const MIN_BUTTON_WIDTH = 110;

/** Gives two buttons equal widths, and stacks them when large text leaves too little room. */
export function ButtonPair({ children }: { children: [ReactElement, ReactElement] }) {
  const flexBasis = MIN_BUTTON_WIDTH * PixelRatio.getFontScale();
  return (
    <View style={styles.row}>
      {children.map((button, index) => (
        <View key={index} style={[styles.cell, { flexBasis }]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  cell: { flexGrow: 1 },
});
