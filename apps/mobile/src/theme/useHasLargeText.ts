import { useWindowDimensions } from "react-native";

import { COMPACT_FONT_SCALE } from "./tokens";

/** Whether the system's text size is too large for controls to share a line. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
}
