import { screen } from "@testing-library/react-native";

import { buildErrorResponse, mockEndpoint } from "../../testing/mockServer";
import { fillField, pressButton, renderScreen } from "../../testing/renderScreen";

it("shows a failed save after its form was closed", async () => {
  let sendResponse: (response: Response) => void = () => {};
  const response = new Promise<Response>((resolve) => (sendResponse = resolve));
  mockEndpoint("patch", "/me", () => response);
  await renderScreen("EditProfile");
  await fillField("Your name", "Ren");
  await pressButton("Save");
  await pressButton("Close");

  sendResponse(buildErrorResponse(503, "unavailable", "Try again in a moment."));

  expect(await screen.findByText("Try again in a moment.")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Your name")).not.toBeOnTheScreen();
});
