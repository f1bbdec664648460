import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildNetworkError, mockEndpoint } from "../../../testing/mockServer";
import { pressButton, renderScreen } from "../../../testing/renderScreen";
import { mockRoom, PARTNER, ROOM_ID } from "../../../testing/rooms";

async function renderDetails(roomFields) {
  mockRoom([], roomFields);
  await renderScreen("RoomDetails", { roomId: ROOM_ID });
  await screen.findByText(PARTNER.displayName);
}

it("lets the owner remove a member", async () => {
  const requests = mockEndpoint("delete", `/rooms/${ROOM_ID}/members/${PARTNER.id}`);
  await renderDetails();

  await pressButton("Remove Tom Becker");
  await pressButton("Remove");

  await waitFor(() => expect(requests).toHaveLength(1));
});

it("offers the owner's actions to no other member", async () => {
  await renderDetails({ createdBy: PARTNER.id });

  expect(screen.queryAllByRole("button", { name: /^(Rename|Add people|Remove)/ })).toEqual([]);
});

it("restores the mute switch when its request fails", async () => {
  mockEndpoint("put", `/rooms/${ROOM_ID}/mute`, buildNetworkError);
  await renderDetails();

  await userEvent.press(screen.getByRole("switch", { name: "Mute" }));

  await screen.findByText(/can't reach Kairan/);
  expect(screen.getByRole("switch", { name: "Mute" })).not.toBeChecked();
});
