import { render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { ThemeProvider } from "../theme/ThemeProvider";
import { SwitchRow } from "./SwitchRow";

it.each([
  [false, "marginLeft"],
  [true, undefined],
])("with reduced motion %s, has a transition of %s", (isMotionReduced, expectedProperty) => {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);

  render(
    <ThemeProvider appearance="light">
      <SwitchRow title="Mute" value onValueChange={jest.fn()} />
    </ThemeProvider>,
  );

  const thumb = screen.UNSAFE_getAllByType(Animated.View).at(-1);
  expect(StyleSheet.flatten(thumb.props.style).transitionProperty).toBe(expectedProperty);
});
