import { useEffect, useState } from "react";

import { AppProviders } from "./AppProviders";
import type { DeviceServices } from "./device/DeviceServices";
import { restoreSession } from "./features/auth/sessionThunks";
import { RootNavigation } from "./navigation/RootNavigation";
import { createAppStore } from "./redux/createAppStore";
import { keepSocketConnected } from "./redux/keepSocketConnected";
import { useAppFonts } from "./theme/useAppFonts";

interface AppProps {
  apiUrl: string;
  deviceServices: DeviceServices;
}

export function App({ apiUrl, deviceServices }: AppProps) {
  const [{ store, services }] = useState(() => createAppStore(apiUrl, deviceServices));
  const areFontsReady = useAppFonts();

  useEffect(() => {
    void store.dispatch(restoreSession());
    return keepSocketConnected(store, services.apiClient.socket);
  }, [store, services]);

  return (
    <AppProviders store={store} services={services}>
      {areFontsReady && <RootNavigation />}
    </AppProviders>
  );
}
