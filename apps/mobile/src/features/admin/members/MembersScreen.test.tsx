import { screen } from "@testing-library/react-native";

import { mockRole } from "../../../testing/adminEndpoints";
import { buildPage } from "../../../testing/builders";
import { mockEndpoint } from "../../../testing/mockServer";
import { fillField, pressButton, renderScreen } from "../../../testing/renderScreen";

beforeEach(async () => {
  mockRole("manager");
  mockEndpoint("get", "/members", buildPage([]));
  await renderScreen("Members", {});
});

it("offers an invite while the list is empty", async () => {
  await pressButton("Invite");

  expect(await screen.findByText("New invite")).toBeOnTheScreen();
});

it("offers no invite beside a search without results", async () => {
  await fillField("Name, store or e-mail", "Zoe");

  await screen.findByText("No results");
  expect(screen.queryByRole("button", { name: "Invite" })).not.toBeOnTheScreen();
});
