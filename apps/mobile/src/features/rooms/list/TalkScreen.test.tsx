import { screen, waitFor } from "@testing-library/react-native";

import { buildPage } from "../../../testing/builders";
import { buildNetworkError, mockEndpoint } from "../../../testing/mockServer";
import { fillField, pressButton, renderScreen, renderTab } from "../../../testing/renderScreen";
import { buildMessage, buildRoom, mockRoom, PARTNER, ROOM_ID } from "../../../testing/rooms";

const findRow = (name) => screen.findByRole("button", { name });

it("does not list an empty room that the other person opened", async () => {
  mockRoom([], { name: null, createdBy: PARTNER.id });

  await renderTab("Talk");

  expect(await screen.findByText("Start a room with your teammates")).toBeOnTheScreen();
});

describe("a new message", () => {
  let app;

  beforeEach(async () => {
    mockRoom();
    app = await renderTab("Talk");
    await findRow(/^Weekend crew, No messages yet/);
    await app.emitServerEvent("message:new", buildMessage(1));
  });

  it("is previewed in its room's row", async () => {
    expect(await findRow(/Tom: Message 1/)).toBeOnTheScreen();
  });

  it("is counted once when its event repeats", async () => {
    await app.emitServerEvent("message:new", buildMessage(1));

    expect(await findRow(/^Weekend crew, 1 unread/)).toBeOnTheScreen();
  });
});

describe("a room that is read offline", () => {
  const MARKER_PATH = `/rooms/${ROOM_ID}/read-marker`;
  let app;

  /** Serves `messageCount` messages, which are unread until a request moves the read marker. */
  function mockUnreadRoom(messageCount) {
    const log = Array.from({ length: messageCount }, (_, index) => buildMessage(index + 1));
    const fields = { lastMessage: log.at(-1), readSequenceNumber: 0, unreadCount: messageCount };
    mockRoom(log, fields);
    return mockEndpoint("put", MARKER_PATH, ({ body: { sequenceNumber } }) => {
      fields.readSequenceNumber = sequenceNumber;
      fields.unreadCount = messageCount - sequenceNumber;
    });
  }

  async function restartApp() {
    await app.closeApp();
    app = await renderTab("Talk", app.services.device);
  }

  beforeEach(async () => {
    mockUnreadRoom(2);
    app = await renderTab("Talk");
    const { values } = app.services.device.stateStorage;
    await waitFor(() => expect(values.get("persist:offlineCache")).toContain("Message 1"));
    mockEndpoint("get", "/rooms*", buildNetworkError);
    mockEndpoint("put", MARKER_PATH, buildNetworkError);
    await restartApp();
    await pressButton(/^Weekend crew, 2 unread/);
    await screen.findByText("Message 1");
    await pressButton("Back");
  });

  it("stays read after a restart", async () => {
    await restartApp();

    expect(await findRow(/^Weekend crew, Tom: Message 2/)).toBeOnTheScreen();
  });

  it("is marked read on the server by the next fetch of the list", async () => {
    const requests = mockUnreadRoom(2);

    await app.emitServerEvent("room:updated", { roomId: ROOM_ID });

    await waitFor(() => expect(requests).toMatchObject([{ body: { sequenceNumber: 2 } }]));
    expect(await findRow(/^Weekend crew, Tom: Message 2/)).toBeOnTheScreen();
  });

  it("counts only the messages that arrived afterwards", async () => {
    mockUnreadRoom(3);

    await app.emitServerEvent("room:updated", { roomId: ROOM_ID });

    expect(await findRow(/^Weekend crew, 1 unread/)).toBeOnTheScreen();
  });
});

it("searches the rooms of every page, in any character width", async () => {
  const laterRoom = buildRoom({ id: "room-pos", name: "ＰＯＳレジ" });
  mockRoom();
  mockRoom([], laterRoom);
  mockEndpoint("get", "/people", buildPage([]));
  mockEndpoint("get", "/rooms", ({ query }) =>
    query.cursor ? buildPage([laterRoom]) : buildPage([buildRoom()], "next"),
  );
  await renderTab("Talk");
  await findRow(/^Weekend crew/);

  await fillField("Search rooms and people", "posレジ");

  await waitFor(() => expect(screen.queryByText("Weekend crew")).not.toBeOnTheScreen());
  expect(await findRow(/^ＰＯＳレジ/)).toBeOnTheScreen();
});

it.each([
  [60, 0],
  [61, 1],
])("validates a room name of %i emoji with %i length errors", async (length, expectedCount) => {
  mockEndpoint("get", "/people", buildPage([]));
  await renderScreen("NewRoom");

  await fillField("Room name (optional)", "🍙".repeat(length));
  await pressButton("Create");

  await screen.findByText("Choose at least one person.");
  expect(screen.queryAllByText("Use at most 60 characters.")).toHaveLength(expectedCount);
});
