import { createURL } from "expo-linking";
import { Appearance, Linking, Platform } from "react-native";

import { AndroidDateTimeInput } from "./AndroidDateTimeInput";
import type { DeviceServices } from "./DeviceServices";
import { createEncryptedStorage } from "./encryptedStorage";
import { IosDateTimeInput } from "./IosDateTimeInput";
import { nativeFileServices } from "./nativeFileServices";
import { nativePushService } from "./nativePushService";
import { secureKeyStorage } from "./secureKeyStorage";
import { secureTokenStorage } from "./secureTokenStorage";

export const nativeDeviceServices: DeviceServices = {
  ...nativeFileServices,
  tokenStorage: secureTokenStorage,
  stateStorage: createEncryptedStorage(secureKeyStorage),
  DateTimeInput: Platform.OS === "ios" ? IosDateTimeInput : AndroidDateTimeInput,
  openSystemSettings: () => Linking.openSettings(),
  pushService: nativePushService,
  // The first prefix is the address under which Expo Go runs the app.
  linking: { enabled: true, prefixes: [createURL("/"), "kairan://"] },
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
};
