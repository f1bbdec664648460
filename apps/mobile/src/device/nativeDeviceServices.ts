import { Platform } from "react-native";

import { AndroidDateTimeInput } from "./AndroidDateTimeInput";
import type { DeviceServices } from "./DeviceServices";
import { IosDateTimeInput } from "./IosDateTimeInput";
import { secureTokenStorage } from "./secureTokenStorage";

export const nativeDeviceServices: DeviceServices = {
  tokenStorage: secureTokenStorage,
  DateTimeInput: Platform.OS === "ios" ? IosDateTimeInput : AndroidDateTimeInput,
};
