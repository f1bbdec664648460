import type { PropsWithChildren } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Provider as ReduxProvider } from "react-redux";

import { CrashScreen } from "./components/CrashScreen";
import { ToastProvider } from "./components/toast";
import { type AppServices, AppServicesContext } from "./device/appServices";
import { AppearanceProvider } from "./features/profile/AppearanceProvider";
import type { AppStore } from "./redux/createAppStore";

interface AppProvidersProps extends PropsWithChildren {
  store: AppStore;
  services: AppServices;
}

export function AppProviders({ store, services, children }: AppProvidersProps) {
  return (
    <ReduxProvider store={store}>
      <AppServicesContext value={services}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <AppearanceProvider>
              <ToastProvider>
                <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
              </ToastProvider>
            </AppearanceProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </AppServicesContext>
    </ReduxProvider>
  );
}
