import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "./IconButton";

/** An icon button whose glyph, not its touch area, lines up with the header's margin. */
export function HeaderIconButton(props: Omit<ComponentProps<typeof IconButton>, "color">) {
  return (
    <View style={styles.container}>
      <IconButton {...props} color="onHeader" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: -10 },
});
