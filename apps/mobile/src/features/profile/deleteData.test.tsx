import { screen } from "@testing-library/react-native";

import { buildPost, buildUser } from "../../testing/builders";
import { mockFeed } from "../../testing/mockFeed";
import { buildErrorResponse, mockEndpoint } from "../../testing/mockServer";
import { pressButton, renderApp, renderScreen, renderTab } from "../../testing/renderScreen";

const SUCCESS_MESSAGE = "Your account is closed, and your data is being deleted.";

async function confirmDeletion() {
  await pressButton("Delete my data");
  await pressButton("Delete permanently");
}

it("opens from Me and says what stays", async () => {
  await renderTab("Me");

  await pressButton("Delete my data");

  expect(await screen.findByText("Shown under “Former member”")).toBeOnTheScreen();
});

it("sends nothing when the confirmation is cancelled", async () => {
  const requests = mockEndpoint("post", "/me/deletion-request");
  await renderScreen("DeleteData");

  await pressButton("Delete my data");
  await pressButton("Keep my account");

  expect(requests).toEqual([]);
});

it("signs out once the request is accepted", async () => {
  mockEndpoint("post", "/me/deletion-request");
  const { services } = await renderScreen("DeleteData");

  await confirmDeletion();

  expect(await screen.findByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
  expect(await services.device.tokenStorage.loadTokens()).toBeNull();
});

it("reports success when the session is revoked before the response arrives", async () => {
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  mockEndpoint("post", "/me/deletion-request", () => response);
  const { emitServerEvent } = await renderScreen("DeleteData");
  await confirmDeletion();

  await emitServerEvent("session:revoked", {});
  sendResponse({});

  expect(await screen.findByText(SUCCESS_MESSAGE)).toBeOnTheScreen();
});

it("shows why the last HQ admin is refused, and stays signed in", async () => {
  const message = "Make someone else an HQ admin first.";
  mockEndpoint("post", "/me/deletion-request", buildErrorResponse(409, "last_hq_admin", message));
  const { services } = await renderScreen("DeleteData");

  await confirmDeletion();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await services.device.tokenStorage.loadTokens()).not.toBeNull();
});

it("is disabled offline", async () => {
  const { setOnline } = await renderScreen("DeleteData");

  await setOnline(false);

  expect(await screen.findByRole("button", { name: "Delete my data" })).toBeDisabled();
});

it("refetches the feed when a colleague is erased", async () => {
  mockFeed({ posts: [buildPost({ body: "Ask @Tom" })] });
  const { emitServerEvent } = await renderApp();
  await screen.findByText("Ask @Tom");
  mockFeed({ posts: [buildPost({ body: "Ask @Former member" })] });

  await emitServerEvent("user:erased", { user: buildUser({ id: "user-tom" }) });

  expect(await screen.findByText("Ask @Former member")).toBeOnTheScreen();
});
