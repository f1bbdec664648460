import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildBroadcastCopy, buildBroadcastReport } from "../../testing/broadcastBuilders";
import { buildCurrentUser, buildGroup, buildPage, HOME_STORE_ID } from "../../testing/builders";
import { buildErrorResponse, buildNetworkError, mockEndpoint } from "../../testing/mockServer";
import { fillField, pressButton, renderScreen } from "../../testing/renderScreen";

const STORES = ["Airport", "Old Town"].map((name) => buildGroup({ id: `store-${name}`, name }));

const BROADCAST_PARAMS = { groupId: HOME_STORE_ID, broadcastTarget: "allStores" };

let app;

beforeEach(async () => {
  mockEndpoint("get", "/me", buildCurrentUser({ role: "hq_admin" }));
  mockEndpoint("get", "/groups", buildPage([buildGroup({ type: "hq", name: "Headquarters" })]));
  mockEndpoint("get", "/admin/groups", buildPage(STORES));
  mockEndpoint("get", "/admin/groups/:groupId/tags", buildPage([]));
  mockEndpoint("get", "/broadcasts", buildPage([]));
  mockEndpoint("post", "/broadcasts/audience", { storeCount: 2, personCount: 28 });
  app = await renderScreen("NewPost", BROADCAST_PARAMS);
  await fillField("Title", "Winter drinks");
  await fillField("Post text", "From Friday.");
});

it("states the reach before anything is sent", async () => {
  const requests = mockEndpoint("post", "/broadcasts", buildBroadcastCopy());

  await pressButton("Post");

  expect(await screen.findByText(/This reaches 28 people in 2 stores/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

it("sends the typed text to the stores that are chosen afterwards", async () => {
  const requests = mockEndpoint("post", "/broadcasts", buildBroadcastCopy());
  await pressButton("Post to: All stores");
  await pressButton("Choose stores");
  await userEvent.press(await screen.findByRole("checkbox", { name: /Airport/ }));
  await pressButton("Done");

  await pressButton("Post");
  await pressButton("Send");

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body).toMatchObject({ title: "Winter drinks", storeIds: ["store-Airport"] });
});

it("returns to the editor on Back in the store list", async () => {
  await pressButton("Post to: All stores");
  await pressButton("Choose stores");

  await pressButton("Back");

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Winter drinks");
});

it("queues the broadcast when the server cannot be reached", async () => {
  mockEndpoint("post", "/broadcasts/audience", buildNetworkError);
  mockEndpoint("post", "/broadcasts", buildNetworkError);
  await pressButton("Post");
  await screen.findByText(/We can't count the people right now/);

  await pressButton("Send");

  expect(await screen.findByText("Post to all stores")).toBeOnTheScreen();
});

it("lists a broadcast once when its response is lost", async () => {
  const requests = mockEndpoint("post", "/broadcasts", buildNetworkError);
  await pressButton("Post");
  await pressButton("Send");
  await screen.findByText(/Trying again soon/);
  const post = buildBroadcastCopy({ clientId: requests[0].body.clientId });
  mockEndpoint("get", "/broadcasts", buildPage([buildBroadcastReport({ post })]));

  await app.emitServerEvent("broadcast:changed", { broadcastId: post.broadcastId });

  await screen.findByText("5 of 16 confirmed");
  expect(screen.getAllByText("Winter drinks")).toHaveLength(1);
});

it("shows why the stores were refused instead of offering to send", async () => {
  const refusal = buildErrorResponse(422, "invalid_field", "A store is unavailable.", "storeIds");
  mockEndpoint("post", "/broadcasts/audience", refusal);
  await pressButton("Post to: All stores");
  await pressButton("Choose stores");
  await userEvent.press(await screen.findByRole("checkbox", { name: /Airport/ }));
  await pressButton("Done");

  await pressButton("Post");

  await screen.findByText("A store is unavailable.");
  expect(screen.queryByRole("button", { name: "Send" })).not.toBeOnTheScreen();
});

it("offers to create a store when there is none", async () => {
  const refusal = buildErrorResponse(422, "invalid_field", "There are no stores yet.", "storeIds");
  mockEndpoint("post", "/broadcasts/audience", refusal);
  await pressButton("Post");

  await pressButton("Create a store");

  expect(await screen.findByLabelText("Store name")).toBeOnTheScreen();
});
