import { screen } from "@testing-library/react-native";

import { buildCurrentUser, buildPage, HOME_STORE_ID } from "../../testing/builders";
import { buildPendingResponse, mockEndpoint } from "../../testing/mockServer";
import { fillField, pressButton, renderApp, renderScreen } from "../../testing/renderScreen";

let app;

async function openTitleField() {
  await screen.findByRole("button", { name: /^Outbox/ });
  await pressButton("Write a post");
  return screen.findByLabelText("Title");
}

beforeEach(async () => {
  app = await renderApp();
  await openTitleField();
  await fillField("Title", "Low on lids");
  await screen.findByText("Draft saved");
});

it("restores the draft after a restart", async () => {
  await app.closeApp();

  await renderApp(app.services.device);

  expect(await openTitleField()).toHaveDisplayValue("Low on lids");
});

it("keeps the draft out of another group's editor", async () => {
  await app.closeApp();

  await renderScreen("NewPost", { groupId: "group-other" }, app.services.device);

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("");
});

it("addresses a group's draft to all stores when it opens as a broadcast", async () => {
  mockEndpoint("get", "/me", buildCurrentUser({ role: "hq_admin" }));
  mockEndpoint("get", "/admin/groups", buildPage([]));
  const params = { groupId: HOME_STORE_ID, broadcastTarget: "allStores" };
  await app.closeApp();

  await renderScreen("NewPost", params, app.services.device);

  expect(await screen.findByRole("button", { name: "Post to: All stores" })).toBeOnTheScreen();
});

it("removes the draft once it is posted", async () => {
  mockEndpoint("post", "/posts", buildPendingResponse);
  await fillField("Post text", "Two sleeves left.");

  await pressButton("Post");

  expect(await openTitleField()).toHaveDisplayValue("");
});

it("removes a discarded draft", async () => {
  await pressButton("Discard draft");

  await pressButton("Discard");

  expect(await openTitleField()).toHaveDisplayValue("");
});
