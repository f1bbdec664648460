import { screen } from "@testing-library/react-native";
import { useReducedMotion } from "react-native-reanimated";

import { renderScreen } from "../testing/renderScreen";

it.each([
  [false, "slide_from_bottom"],
  [true, "fade"],
])("with reduced motion %s, opens a form by %s", async (isMotionReduced, expectedAnimation) => {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);

  await renderScreen("RenameRoom", { roomId: "room-1", name: "" });

  const formScreen = screen.UNSAFE_getAllByType("RNSScreen").at(-1);
  expect(formScreen.props.stackAnimation).toBe(expectedAnimation);
});
