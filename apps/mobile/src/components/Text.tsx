import { type ReactNode } from "react";
import type { TextProps as NativeTextProps } from "react-native";
import { Text as PaperText } from "react-native-paper";

import { useMaxFontScale } from "../theme/CompactTextProvider";
import { type ColorName, fontFamilies, typography } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

export interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: keyof typeof typography;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  align?: "center" | "right";
}

export function Text({
  variant = "body",
  weight,
  color = "onSurface",
  align,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale();
  const fontFamily = weight ? fontFamilies[weight] : typography[variant].fontFamily;

  return (
    <PaperText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[typography[variant], { fontFamily, color: colors[color], textAlign: align }, style]}
    />
  );
}
