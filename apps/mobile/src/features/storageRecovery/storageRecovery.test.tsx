import { act, render, screen } from "@testing-library/react-native";

import { AppProviders } from "../../AppProviders";
import { RootNavigation } from "../../navigation/RootNavigation";
import { createAppStore } from "../../redux/createAppStore";
import { API_URL, buildErrorResponse, mockEndpoint } from "../../testing/mockServer";
import { pressButton, renderApp } from "../../testing/renderScreen";
import { runningStores } from "../../testing/runningStores";
import { writePost } from "../../testing/writePost";

const QUEUE_KEY = "persist:sendQueue";

let stateStorage, getItemSpy, persistor;

beforeEach(async () => {
  mockEndpoint("post", "/posts", buildErrorResponse(409, "archived"));
  const previousApp = await renderApp();
  await screen.findByText(/^No posts yet/);
  await writePost("Low on lids");
  await screen.findByRole("button", { name: "Outbox, 1 not sent" });
  await previousApp.closeApp();

  const { device } = previousApp.services;
  stateStorage = device.stateStorage;
  getItemSpy = jest.spyOn(stateStorage, "getItem").mockImplementation(async (name) => {
    if (name === QUEUE_KEY) throw new Error("database is locked");
    return stateStorage.values.get(name);
  });

  const app = createAppStore(API_URL, device);
  persistor = app.persistor;
  runningStores.add(app.store);
  void app.restoreState();
  render(
    <AppProviders store={app.store} services={app.services}>
      <RootNavigation />
    </AppProviders>,
  );
  await screen.findByText("We can't open your saved data");
});

it("does not overwrite a queue that stays unreadable", async () => {
  await pressButton("Try again");
  await act(() => persistor.flush());

  expect(stateStorage.values.get(QUEUE_KEY)).toContain("Low on lids");
});

it("restores the queue when a retry succeeds", async () => {
  getItemSpy.mockRestore();

  await pressButton("Try again");

  expect(await screen.findByRole("button", { name: "Outbox, 1 not sent" })).toBeOnTheScreen();
});

it("starts with an empty queue after the user discards it", async () => {
  await pressButton("Continue without it");
  await pressButton("Erase and continue");

  expect(await screen.findByRole("button", { name: "Outbox, All sent" })).toBeOnTheScreen();
});
