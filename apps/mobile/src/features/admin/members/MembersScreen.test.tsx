import { screen } from "@testing-library/react-native";

import { buildCurrentUser, buildPage } from "../../../testing/builders";
import { mockEndpoint } from "../../../testing/mockServer";
import { fillField, pressButton, renderScreen } from "../../../testing/renderScreen";

beforeEach(async () => {
  mockEndpoint("get", "/me", buildCurrentUser({ role: "manager" }));
  mockEndpoint("get", "/members", buildPage([]));
  await renderScreen("Members", {});
});

it("offers an invite while the list is empty", async () => {
  await pressButton("Invite");

  expect(await screen.findByText("New invite")).toBeOnTheScreen();
});

it("offers no invite beside a search without results", async () => {
  await fillField("Search name, store or e-mail", "Zoe");

  await screen.findByText("No results");
  expect(screen.queryByRole("button", { name: "Invite" })).not.toBeOnTheScreen();
});
