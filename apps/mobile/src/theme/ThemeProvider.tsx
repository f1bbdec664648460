import type { PropsWithChildren } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { darkTheme, lightTheme } from "./themes";

export type Appearance = "system" | "light" | "dark";

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: Appearance }>) {
  const systemScheme = useColorScheme();
  const isDark = (appearance === "system" ? systemScheme : appearance) === "dark";
  return <PaperProvider theme={isDark ? darkTheme : lightTheme}>{children}</PaperProvider>;
}
