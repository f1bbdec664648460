import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../theme/useTheme";

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** "surface" for flat lists, "background" behind cards. */
  background?: "surface" | "background";
}

/** The frame of every screen. Its content, a `BottomBar` included, ends above the keyboard. */
export function Screen({ header, background = "surface", children }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, for which the content already leaves space.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      {header}
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
