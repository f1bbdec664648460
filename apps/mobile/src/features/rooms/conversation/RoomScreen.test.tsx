import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildCurrentUser, buildPage } from "../../../testing/builders";
import { FakePushService } from "../../../testing/FakePushService";
import { buildErrorResponse, buildNetworkError, mockEndpoint } from "../../../testing/mockServer";
import { fillField, pressButton, renderApp } from "../../../testing/renderScreen";
import {
  buildMessage,
  buildRoomMember,
  mockRoom,
  PARTNER,
  renderRoom,
  ROOM_ID,
} from "../../../testing/rooms";
import { buildDeviceServices } from "../../../testing/testDeviceServices";
import { selectQueueItems } from "../../sendQueue/sendQueueSlice";

async function sendText(text) {
  await fillField("Your message", text);
  await pressButton("Send message");
}

function buildOwnMessage(sequenceNumber, { clientId, text }) {
  return buildMessage(sequenceNumber, { sender: buildCurrentUser(), clientId, text });
}

it("fetches the messages of a gap", async () => {
  const log = [buildMessage(10)];
  mockRoom(log);
  const { emitServerEvent } = await renderRoom();
  await screen.findByText("Message 10");

  log.push(buildMessage(11), buildMessage(12), buildMessage(13));
  await emitServerEvent("message:new", log[3]);

  await screen.findByText("Message 11");
  const rows = screen.getAllByText(/^Message \d+$/).reverse();
  for (const [index, { text }] of log.entries()) expect(rows[index]).toHaveTextContent(text);
});

it("shows a message once, as sent, when its event arrives without an acknowledgement", async () => {
  mockRoom();
  const { store, emitServerEvent, getRequests } = await renderRoom();
  await screen.findByText("Say hello");
  await sendText("On my way");

  await emitServerEvent("message:new", buildOwnMessage(1, getRequests()[0]));

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
  expect(screen.getAllByText("On my way")).toHaveLength(1);
  expect(selectQueueItems(store.getState())).toEqual([]);
});

it("shows a queued message although the history failed to load", async () => {
  mockRoom();
  mockEndpoint("get", `/rooms/${ROOM_ID}/messages`, buildNetworkError);
  await renderRoom();
  await screen.findByText("This didn't load");

  await sendText("On my way");

  expect(screen.getByText("On my way")).toBeOnTheScreen();
  expect(screen.getByText("The earlier messages didn't load.")).toBeOnTheScreen();
});

describe("a refused message", () => {
  const error = { code: "invalid_field", message: "That can't be sent.", field: null };
  let app;

  beforeEach(async () => {
    mockRoom();
    app = await renderRoom();
    await sendText("On my way");
    await app.acknowledgeSend({ ok: false, status: 422, error });
  });

  it("shows the server's message", async () => {
    expect(await screen.findByText(error.message)).toBeOnTheScreen();
  });

  it("is sent again on a tap", async () => {
    await pressButton("Not sent. Tap to retry");
    await app.acknowledgeSend({ ok: true, message: buildOwnMessage(1, app.getRequests()[1]) });

    expect(await screen.findByText("Sent")).toBeOnTheScreen();
  });
});

it.each([
  [5000, false],
  [5001, true],
])("disables sending %i emoji: %s", async (length, disabled) => {
  mockRoom();
  await renderRoom();

  await fillField("Your message", "🍙".repeat(length));

  expect(screen.getByRole("button", { name: "Send message", disabled })).toBeOnTheScreen();
});

it("sends a mention by its user's id", async () => {
  mockRoom();
  const { getRequests } = await renderRoom();

  await userEvent.type(screen.getByLabelText("Your message"), "@", { skipBlur: true });
  await pressButton("Mention Tom Becker");
  await pressButton("Send message");

  expect(getRequests()).toMatchObject([{ text: "@Tom Becker", mentionedUserIds: [PARTNER.id] }]);
});

describe("a reply", () => {
  async function startReply() {
    mockRoom([buildMessage(1)]);
    const room = await renderRoom();
    await userEvent.longPress(await screen.findByText("Message 1"), { duration: 700 });
    await pressButton("Reply");
    return room;
  }

  it("names the message that it answers", async () => {
    const { getRequests } = await startReply();

    await sendText("I do");

    expect(getRequests()).toMatchObject([{ replyToId: "message-1" }]);
  });

  it("is sent as a plain message once it is cancelled", async () => {
    const { getRequests } = await startReply();

    await pressButton("Cancel reply");
    await sendText("I do");

    expect(getRequests()[0].replyToId).toBeFalsy();
  });
});

it("offers no deletion of another person's message", async () => {
  mockRoom([buildMessage(1)]);
  await renderRoom();

  await userEvent.longPress(await screen.findByText("Message 1"), { duration: 700 });

  expect(await screen.findByRole("button", { name: "Copy text" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Delete" })).not.toBeOnTheScreen();
});

it("marks the room read", async () => {
  const { readRequests } = mockRoom([buildMessage(1), buildMessage(2)]);

  await renderRoom();

  await waitFor(() => expect(readRequests[0]?.body).toEqual({ sequenceNumber: 2 }));
});

it("keeps the unread divider after marking the room read", async () => {
  const { readRequests } = mockRoom([buildMessage(1)]);
  await renderRoom();

  await waitFor(() => expect(readRequests).toHaveLength(1));

  expect(screen.getByText("New messages")).toBeOnTheScreen();
});

it("says who is on private time", async () => {
  mockRoom();
  mockEndpoint("get", "/rooms/:id/members", buildPage([buildRoomMember({ status: "private" })]));

  await renderRoom();

  expect(await screen.findByText("Tom is on private time")).toBeOnTheScreen();
});

it("hides the messages from a member who is removed", async () => {
  mockRoom([buildMessage(1)]);
  const { emitServerEvent } = await renderRoom();
  await screen.findByText("Message 1");

  mockEndpoint("get", `/rooms/${ROOM_ID}`, buildErrorResponse(404, "not_found"));
  await emitServerEvent("room:updated", { roomId: ROOM_ID });

  expect(await screen.findByText("Not available")).toBeOnTheScreen();
  expect(screen.queryByText("Message 1")).not.toBeOnTheScreen();
});

it("opens the room of the push that started the app", async () => {
  mockRoom([buildMessage(1)]);
  const pushService = new FakePushService("unsupported", { type: "message", refId: ROOM_ID });

  await renderApp(buildDeviceServices({ pushService }));

  expect(await screen.findByText("Message 1")).toBeOnTheScreen();
});
