import { act, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createApp } from "./createApp";
import { API_URL } from "./testing/mockServer";
import { buildDeviceServices, InMemoryTokenStorage } from "./testing/testDeviceServices";

let device;

async function mountApp(App) {
  render(<App />);
  await act(async () => {});
}

beforeEach(() => {
  // While signed out, the socket does not connect.
  device = buildDeviceServices({ tokenStorage: new InMemoryTokenStorage(null) });
});

it("keeps its store when Android mounts the root component again", async () => {
  const App = createApp(API_URL, device);
  await mountApp(App);
  screen.unmount();
  const getItemSpy = jest.spyOn(device.stateStorage, "getItem");

  await mountApp(App);

  expect(getItemSpy).not.toHaveBeenCalled();
});

it("writes pending state when the app enters the background", async () => {
  await mountApp(createApp(API_URL, device));
  const setItemSpy = jest.spyOn(device.stateStorage, "setItem");

  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener("background");
  });

  expect(setItemSpy).toHaveBeenCalledWith("persist:sendQueue", expect.any(String));
});
