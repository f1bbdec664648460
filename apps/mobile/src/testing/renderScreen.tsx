import type { InitialState } from "@react-navigation/native";
import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";

import { baseApi } from "../api/baseApi";
import type { ServerEvents } from "../api/schema";
import { AppProviders } from "../AppProviders";
import { connectivityChanged } from "../features/connectivity/connectivitySlice";
import { RootNavigation } from "../navigation/RootNavigation";
import { type AppStore, createAppStore } from "../redux/createAppStore";
import { API_URL } from "./mockServer";
import { buildDeviceServices } from "./testDeviceServices";

const createdStores: AppStore[] = [];

/** Cancels the queue's retries and the cache's expiry timers, which would keep Jest running. */
function stopStore(store: AppStore) {
  store.dispatch(connectivityChanged({ isOnline: false }));
  store.dispatch(baseApi.util.resetApiState());
}

afterEach(() => createdStores.splice(0).forEach(stopStore));

/** Renders the whole app with the real store. Its socket never connects. */
export async function renderApp(device = buildDeviceServices(), initialState?: InitialState) {
  const { store, services, persistor, restoreState } = createAppStore(API_URL, device);
  createdStores.push(store);
  await restoreState();

  render(
    <AppProviders store={store} services={services}>
      <RootNavigation initialState={initialState} />
    </AppProviders>,
  );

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

/** Renders the app with the screen `name` open over the tabs. */
export function renderScreen<Name extends keyof ReactNavigation.RootParamList>(
  name: Name,
  params?: ReactNavigation.RootParamList[Name],
  device = buildDeviceServices(),
) {
  return renderApp(device, { routes: [{ name: "Main" }, { name, params }] });
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
