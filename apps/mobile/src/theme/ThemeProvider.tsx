import type { PropsWithChildren } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";

import { darkTheme, lightTheme } from "./themes";

export function ThemeProvider({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === "dark";
  return <PaperProvider theme={isDark ? darkTheme : lightTheme}>{children}</PaperProvider>;
}
