import type { DeviceServices } from "@kairan/mobile/src/device/DeviceServices";
import { createEncryptedStorage } from "@kairan/mobile/src/device/encryptedStorage";

import { BrowserDateTimeInput } from "./BrowserDateTimeInput";
import { browserKeyStorage } from "./browserKeyStorage";
import { browserTokenStorage } from "./browserTokenStorage";

export const browserDeviceServices: DeviceServices = {
  tokenStorage: browserTokenStorage,
  stateStorage: createEncryptedStorage(browserKeyStorage),
  DateTimeInput: BrowserDateTimeInput,
};
