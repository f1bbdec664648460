import { screen, userEvent, waitFor } from "@testing-library/react-native";

import type { CurrentUser } from "../../api/schema";
import { buildCurrentUser } from "../../testing/builders";
import { buildErrorResponse, mockEndpoint } from "../../testing/mockServer";
import { fillField, pressButton, renderScreen, renderTab } from "../../testing/renderScreen";
import { buildDeviceServices } from "../../testing/testDeviceServices";

/** Answers `method path` with the changed user, whom `GET /me` returns from then on. */
function mockUserChange(method: "put" | "patch", path: string, changes: Partial<CurrentUser>) {
  const user = buildCurrentUser(changes);
  return mockEndpoint(method, path, () => {
    mockEndpoint("get", "/me", user);
    return user;
  });
}

async function selectStatus(name: string) {
  await userEvent.press(await screen.findByRole("tab", { name }));
}

it("starts private time without an end", async () => {
  const requests = mockUserChange("put", "/me/status", { status: "private" });
  await renderTab("Me");

  await selectStatus("Private time");
  await pressButton("No end");

  expect(await screen.findByText("Until you switch back")).toBeOnTheScreen();
  await waitFor(() => expect(requests[0]?.body).toEqual({ status: "private" }));
});

it("ends private time", async () => {
  mockEndpoint("get", "/me", buildCurrentUser({ status: "private" }));
  const requests = mockUserChange("put", "/me/status", { status: "working" });
  await renderTab("Me");

  await selectStatus("Working");

  await waitFor(() => expect(requests[0]?.body).toEqual({ status: "working" }));
});

it("stays on Working when private time is refused", async () => {
  const message = "Choose an end time in the future.";
  mockEndpoint("put", "/me/status", buildErrorResponse(422, "invalid_field", message));
  await renderTab("Me");

  await selectStatus("Private time");
  await pressButton(/^In 1 hour/);

  await screen.findByText(message);
  expect(screen.getByRole("tab", { name: "Working" })).toBeSelected();
});

it("refuses an end time in the past", async () => {
  await renderTab("Me");
  await selectStatus("Private time");
  await pressButton("Choose a date and time");

  await fillField("Date and time", "2027-01-09T11:00");

  expect(screen.getByText("Choose a time in the future.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Done" })).toBeDisabled();
});

it("keeps the chosen appearance across a restart", async () => {
  const device = buildDeviceServices();
  const { closeApp } = await renderTab("Me", device);
  await pressButton(/^Appearance/);
  await userEvent.press(screen.getByRole("radio", { name: "Dark" }));

  await closeApp();
  await renderTab("Me", device);

  expect(await screen.findByText("Dark")).toBeOnTheScreen();
  expect(device.setAppearance).toHaveBeenLastCalledWith("dark");
});

it("shows a saved name on the Me tab", async () => {
  const requests = mockUserChange("patch", "/me", { displayName: "Ren S." });
  await renderTab("Me");
  await screen.findByText("Ren Sato");
  await pressButton("Edit profile");

  await fillField("Your name", "Ren S.");
  await pressButton("Save");

  expect(await screen.findByRole("heading", { name: "Ren S." })).toBeOnTheScreen();
  expect(requests[0].body).toEqual({ displayName: "Ren S." });
});

it.each([
  ["  ", "Enter the name your team knows you by."],
  ["a".repeat(41), "Use at most 40 characters."],
])("refuses the name %p beside its field", async (name, expectedMessage) => {
  await renderScreen("EditProfile");

  await fillField("Your name", name);
  await pressButton("Save");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
