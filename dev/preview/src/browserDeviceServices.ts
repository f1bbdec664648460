import type { DeviceServices } from "@kairan/mobile/src/device/DeviceServices";
import { createEncryptedStorage } from "@kairan/mobile/src/device/encryptedStorage";

import { BrowserDateTimeInput } from "./BrowserDateTimeInput";
import { browserFileServices } from "./browserFileServices";
import { browserKeyStorage } from "./browserKeyStorage";
import { browserTokenStorage } from "./browserTokenStorage";

export const browserDeviceServices: DeviceServices = {
  ...browserFileServices,
  tokenStorage: browserTokenStorage,
  stateStorage: createEncryptedStorage(browserKeyStorage),
  DateTimeInput: BrowserDateTimeInput,
  openSystemSettings: async () => alert("On a phone, this opens the settings of the app."),
};
