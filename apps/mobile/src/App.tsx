import { useEffect, useState } from "react";

import { AppProviders } from "./AppProviders";
import type { DeviceServices } from "./device/DeviceServices";
import { RootNavigation } from "./navigation/RootNavigation";
import { createAppStore } from "./redux/createAppStore";
import { keepDataFresh } from "./redux/keepDataFresh";
import { keepSocketConnected } from "./redux/keepSocketConnected";
import { watchConnectivity } from "./redux/watchConnectivity";
import { useAppFonts } from "./theme/useAppFonts";

interface AppProps {
  apiUrl: string;
  deviceServices: DeviceServices;
}

export function App({ apiUrl, deviceServices }: AppProps) {
  const [{ store, services, restoreState }] = useState(() =>
    createAppStore(apiUrl, deviceServices),
  );
  const areFontsReady = useAppFonts();

  useEffect(() => void restoreState(), [restoreState]);
  useEffect(() => watchConnectivity(store, services.apiClient), [store, services]);
  useEffect(() => keepSocketConnected(store, services.apiClient.socket), [store, services]);
  useEffect(() => keepDataFresh(store), [store]);

  return (
    <AppProviders store={store} services={services}>
      {areFontsReady && <RootNavigation />}
    </AppProviders>
  );
}
