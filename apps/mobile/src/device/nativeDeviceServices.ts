import { Linking, Platform } from "react-native";

import { AndroidDateTimeInput } from "./AndroidDateTimeInput";
import type { DeviceServices } from "./DeviceServices";
import { createEncryptedStorage } from "./encryptedStorage";
import { IosDateTimeInput } from "./IosDateTimeInput";
import { nativeFileServices } from "./nativeFileServices";
import { secureKeyStorage } from "./secureKeyStorage";
import { secureTokenStorage } from "./secureTokenStorage";

export const nativeDeviceServices: DeviceServices = {
  ...nativeFileServices,
  tokenStorage: secureTokenStorage,
  stateStorage: createEncryptedStorage(secureKeyStorage),
  DateTimeInput: Platform.OS === "ios" ? IosDateTimeInput : AndroidDateTimeInput,
  openSystemSettings: () => Linking.openSettings(),
};
