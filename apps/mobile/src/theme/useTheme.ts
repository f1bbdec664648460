import { useTheme as usePaperTheme } from "react-native-paper";

import type { Theme } from "./themes";

export function useTheme(): Theme {
  return usePaperTheme<Theme>();
}
