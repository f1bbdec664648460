import { screen, waitFor } from "@testing-library/react-native";

import { buildPage } from "../../../testing/builders";
import { mockEndpoint } from "../../../testing/mockServer";
import { fillField, pressButton, renderScreen, renderTab } from "../../../testing/renderScreen";
import { buildMessage, buildRoom, mockRoom, PARTNER } from "../../../testing/rooms";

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
