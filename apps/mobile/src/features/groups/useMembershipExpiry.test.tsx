import { screen } from "@testing-library/react-native";
import { addSeconds } from "date-fns/addSeconds";

import { buildGroup, buildPage } from "../../testing/builders";
import { buildNetworkError, mockEndpoint } from "../../testing/mockServer";
import { advanceTime, renderApp } from "../../testing/renderScreen";

let app;

const advancePastExpiry = () => advanceTime(9_000);

beforeEach(async () => {
  const membershipExpiresAt = addSeconds(new Date(), 5).toISOString();
  const helpStore = buildGroup({ id: "group-help", name: "Old Town", membershipExpiresAt });
  mockEndpoint("get", "/groups", buildPage([helpStore, buildGroup()]));
  app = await renderApp();
  await screen.findByRole("button", { name: /^Old Town, switch/ });
});

it("returns to the home store when a help membership expires online", async () => {
  mockEndpoint("get", "/groups", buildPage([buildGroup()]));

  await advancePastExpiry();

  expect(await screen.findByRole("button", { name: /^Harbor Street, switch/ })).toBeOnTheScreen();
});

it("returns to the home store when a help membership expires offline", async () => {
  mockEndpoint("get", "/*", buildNetworkError);
  await app.setOnline(false);

  await advancePastExpiry();

  expect(await screen.findByRole("button", { name: /^Harbor Street, switch/ })).toBeOnTheScreen();
});
