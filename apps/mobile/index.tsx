import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { createApp } from "./src/createApp";
import { nativeDeviceServices } from "./src/device/nativeDeviceServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be set to the server's address at build time");
}

void SplashScreen.preventAutoHideAsync();

const App = createApp(apiUrl, nativeDeviceServices);

registerRootComponent(() => (
  <SafeAreaProvider>
    <App />
  </SafeAreaProvider>
));
