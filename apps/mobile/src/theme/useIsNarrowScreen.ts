import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 390;

/** Whether the screen is narrower than the width for which the layouts are drawn. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
