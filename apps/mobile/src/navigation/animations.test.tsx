import { screen } from "@testing-library/react-native";
import { useReducedMotion } from "react-native-reanimated";

import { buildGroup, buildPage } from "../testing/builders";
import { mockEndpoint } from "../testing/mockServer";
import { pressButton, renderApp, renderScreen } from "../testing/renderScreen";

it.each([
  [false, "slide_from_bottom"],
  [true, "fade"],
])("with reduced motion %s, opens a form by %s", async (isMotionReduced, expectedAnimation) => {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);

  await renderScreen("RenameRoom", { roomId: "room-1", name: "" });

  const formScreen = screen.UNSAFE_getAllByType("RNSScreen").at(-1);
  expect(formScreen.props.stackAnimation).toBe(expectedAnimation);
});

describe("the group switcher with reduced motion", () => {
  beforeEach(async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    const helpStore = buildGroup({ id: "group-help", name: "Old Town", membershipKind: "help" });
    mockEndpoint("get", "/groups", buildPage([buildGroup(), helpStore]));
    await renderApp();
    await pressButton("Harbor Street, switch group");
  });

  it("lists the groups in a sheet", () => {
    expect(screen.getByRole("heading", { name: "Your groups" })).toBeOnTheScreen();
  });

  it("replaces the sheet with the pressed group", async () => {
    await pressButton(/Old Town/);

    expect(screen.queryByRole("heading", { name: "Your groups" })).not.toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Old Town, switch group" })).toBeOnTheScreen();
  });
});
