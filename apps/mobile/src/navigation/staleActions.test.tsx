import { act, screen, waitFor } from "@testing-library/react-native";

import { mockEndpoint } from "../testing/mockServer";
import { pressButton, renderScreen } from "../testing/renderScreen";
import { buildRoom, mockRoom, ROOM_ID } from "../testing/rooms";

it("keeps the current screen when a closed form receives its response", async () => {
  let sendResponse;
  mockRoom();
  mockEndpoint(
    "patch",
    `/rooms/${ROOM_ID}`,
    () => new Promise((resolve) => (sendResponse = resolve)),
  );
  await renderScreen("RoomDetails", { roomId: ROOM_ID });
  await pressButton("Rename room");
  await pressButton("Save");
  await waitFor(() => expect(sendResponse).toBeDefined());
  await pressButton("Close");

  mockRoom([], { name: "Night crew" });
  await act(async () => sendResponse(buildRoom()));

  expect(await screen.findByRole("heading", { name: "Night crew" })).toBeOnTheScreen();
});
