import { type Ref } from "react";
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { useMaxFontScale } from "../theme/CompactTextProvider";
import { typography } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

export interface TextInputProps extends NativeTextInputProps {
  variant?: keyof typeof typography;
  ref?: Ref<NativeTextInput>;
}

/** A borderless input in the theme's type and colors. */
export function TextInput({ variant = "bodyLarge", style, ...props }: TextInputProps) {
  const { colors, dark } = useTheme();
  const maxFontScale = useMaxFontScale();
  const { lineHeight, ...font } = typography[variant];

  return (
    <NativeTextInput
      placeholderTextColor={colors.onSurfaceMuted}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? "dark" : "light"}
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      // iOS misplaces the text of a single-line input that has a line height.
      style={[
        styles.input,
        font,
        props.multiline && { lineHeight },
        { color: colors.onSurface },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0 },
});
