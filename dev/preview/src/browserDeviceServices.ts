import type { DeviceServices } from "@kairan/mobile/src/device/DeviceServices";

import { BrowserDateTimeInput } from "./BrowserDateTimeInput";
import { browserTokenStorage } from "./browserTokenStorage";

export const browserDeviceServices: DeviceServices = {
  tokenStorage: browserTokenStorage,
  DateTimeInput: BrowserDateTimeInput,
};
