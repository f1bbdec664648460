import type { InitialState } from "@react-navigation/native";
import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";

import type { ServerEvents } from "../api/schema";
import { AppProviders } from "../AppProviders";
import { connectivityChanged } from "../features/connectivity/connectivitySlice";
import { RootNavigation } from "../navigation/RootNavigation";
import { createAppStore } from "../redux/createAppStore";
import { API_URL } from "./mockServer";
import { runningStores, stopStore } from "./runningStores";
import { buildDeviceServices } from "./testDeviceServices";

/** Renders the whole app with the real store. Its socket never connects. */
export async function renderApp(device = buildDeviceServices(), initialState?: InitialState) {
  const { store, services, persistor, restoreState } = createAppStore(API_URL, device);
  runningStores.add(store);
  await restoreState();

  render(
    <AppProviders store={store} services={services}>
      <RootNavigation initialState={initialState} />
    </AppProviders>,
  );
  // Settles the promises that the mount effects started.
  await act(async () => {});

  function emitServerEvent<Name extends keyof ServerEvents>(
    name: Name,
    payload: ServerEvents[Name],
  ) {
    return act(async () =>
      services.apiClient.socket.listeners(name).forEach((listener) => listener(payload)),
    );
  }

  function setOnline(isOnline: boolean) {
    return act(async () => store.dispatch(connectivityChanged({ isOnline })));
  }

  /** Stops the app. Rendering it again with the same `device` is a restart. */
  async function closeApp() {
    screen.unmount();
    await persistor.flush();
    persistor.pause();
    stopStore(store);
  }

  return { store, services, emitServerEvent, setOnline, closeApp };
}

/** Renders the screen `name`. Going back leads to the Outbox, the cheapest screen to render. */
export function renderScreen<Name extends keyof ReactNavigation.RootParamList>(
  name: Name,
  params?: ReactNavigation.RootParamList[Name],
  device = buildDeviceServices(),
) {
  return renderApp(device, { routes: [{ name: "Outbox" }, { name, params }] });
}

export function renderScreenOverHome<Name extends keyof ReactNavigation.RootParamList>(
  name: Name,
  params?: ReactNavigation.RootParamList[Name],
) {
  return renderApp(buildDeviceServices(), { routes: [{ name: "Main" }, { name, params }] });
}

/** Starts on the tab `name`, so that Home does not render. */
export function renderTab(name: string, device = buildDeviceServices()) {
  const params = { screen: "Tabs", params: { screen: name } };
  return renderApp(device, { routes: [{ name: "Main", params }] });
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function chooseOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("radio", { name }));
}
