import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

import { darkAccents, darkColors, fontFamilies, lightAccents, lightColors } from "./tokens";

function buildTheme(
  paperTheme: MD3Theme,
  colors: typeof lightColors,
  accents: typeof lightAccents,
) {
  return {
    ...paperTheme,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.regular, fontWeight: "normal", letterSpacing: 0 },
    }),
    colors: { ...paperTheme.colors, ...colors, outlineVariant: colors.outline },
    /** Foreground and background pairs with a contrast of at least 4.5:1. */
    tones: {
      ...accents,
      neutral: { foreground: colors.onSurfaceVariant, background: colors.surfaceVariant },
      inverse: { foreground: colors.surface, background: colors.onSurface },
      primary: { foreground: colors.primary, background: colors.primaryContainer },
      primarySolid: { foreground: colors.onPrimary, background: colors.primary },
      warning: { foreground: colors.warning, background: colors.warningContainer },
      warningSolid: { foreground: colors.onBadge, background: colors.badge },
      privateTime: { foreground: colors.privateTime, background: colors.privateTimeContainer },
      error: { foreground: colors.error, background: colors.errorContainer },
    },
  };
}

export const lightTheme = buildTheme(MD3LightTheme, lightColors, lightAccents);
export const darkTheme = buildTheme(MD3DarkTheme, darkColors, darkAccents);

export type Theme = typeof lightTheme;
export type ToneName = keyof Theme["tones"];
