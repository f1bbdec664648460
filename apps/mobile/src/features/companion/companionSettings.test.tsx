import { screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";

import { buildPage } from "../../testing/builders";
import { buildErrorResponse, mockEndpoint } from "../../testing/mockServer";
import { fillField, pressButton, renderScreen } from "../../testing/renderScreen";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const SETTINGS = {
  mysteryShopperUrl: "https://shopper.example/",
  surveyResultsUrl: null,
  supervisorUrl: null,
};
const API_KEY = { id: "key-1", name: "Staff survey", secretSuffix: "9f2c", lastUsedAt: null };

beforeEach(async () => {
  mockEndpoint("get", "/link-settings", SETTINGS);
  mockEndpoint("get", "/api-keys", buildPage([API_KEY]));
  await renderScreen("CompanionTools");
  await screen.findByText("Ends in 9f2c · never used");
});

async function saveSupervisorUrl(url) {
  await pressButton(/Supervisor site/);
  await fillField("Supervisor site", url);
  await pressButton("Save links");
}

async function createApiKey(name) {
  await pressButton("New API key");
  await fillField("Name", name);
  await pressButton("Create key");
}

it("saves a changed address together with the others", async () => {
  const requests = mockEndpoint("put", "/link-settings", SETTINGS);

  await saveSupervisorUrl("https://supervisor.example/");

  await waitFor(() => expect(screen.queryByText("Edit links")).toBeNull());
  expect(requests[0].body).toEqual({
    mysteryShopperUrl: "https://shopper.example/",
    surveyResultsUrl: "",
    supervisorUrl: "https://supervisor.example/",
  });
});

it("keeps a refused address and shows the reason", async () => {
  const refusal = buildErrorResponse(422, "invalid_field", "Use https://.", "supervisorUrl");
  mockEndpoint("put", "/link-settings", refusal);

  await saveSupervisorUrl("http://supervisor.example/");

  expect(await screen.findByText("Use https://.")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("http://supervisor.example/")).toBeOnTheScreen();
});

it("requires a name for a key", async () => {
  await createApiKey("  ");

  expect(await screen.findByText("Enter the name of the tool.")).toBeOnTheScreen();
});

it("shows why a key was not created", async () => {
  mockEndpoint("post", "/api-keys", buildErrorResponse(422, "invalid_field", "Revoke one first."));

  await createApiKey("Reports");

  expect(await screen.findByText("Revoke one first.")).toBeOnTheScreen();
});

it("copies the secret of a new key", async () => {
  mockEndpoint("post", "/api-keys", { id: "key-2", name: "Reports", secret: "kairan_secret" });
  await createApiKey("Reports");

  await pressButton("Copy key");

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith("kairan_secret");
});

it("removes a key after the revocation is confirmed", async () => {
  const requests = mockEndpoint("delete", "/api-keys/key-1");
  mockEndpoint("get", "/api-keys", buildPage([]));

  await pressButton("Revoke Staff survey");
  await pressButton("Revoke key");

  await waitFor(() => expect(screen.queryByText("Staff survey")).toBeNull());
  expect(requests).toHaveLength(1);
});
