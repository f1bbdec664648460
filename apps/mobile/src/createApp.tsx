import { type ComponentType, useEffect } from "react";

import { AppProviders } from "./AppProviders";
import type { DeviceServices } from "./device/DeviceServices";
import { RootNavigation } from "./navigation/RootNavigation";
import { createAppStore } from "./redux/createAppStore";
import { flushOnBackground } from "./redux/flushOnBackground";
import { keepDataFresh } from "./redux/keepDataFresh";
import { keepSocketConnected } from "./redux/keepSocketConnected";
import { watchConnectivity } from "./redux/watchConnectivity";
import { useAppFonts } from "./theme/useAppFonts";

/**
 * Returns the root component. Android mounts it again in the same JavaScript runtime whenever it
 * recreates the activity, so the store is created here: two stores would overwrite each other's
 * persisted queue.
 */
export function createApp(apiUrl: string, deviceServices: DeviceServices): ComponentType {
  const { store, services, persistor, restoreState } = createAppStore(apiUrl, deviceServices);
  void restoreState();

  return function App() {
    const areFontsReady = useAppFonts();

    useEffect(() => watchConnectivity(store, services.apiClient), []);
    useEffect(() => keepSocketConnected(store, services.apiClient.socket), []);
    useEffect(() => keepDataFresh(store), []);
    useEffect(() => flushOnBackground(persistor), []);

    return (
      <AppProviders store={store} services={services}>
        {areFontsReady && <RootNavigation />}
      </AppProviders>
    );
  };
}
