import type { DeviceServices } from "@kairan/mobile/src/device/DeviceServices";
import { createEncryptedStorage } from "@kairan/mobile/src/device/encryptedStorage";

import { BrowserDateTimeInput } from "./BrowserDateTimeInput";
import { browserFileServices } from "./browserFileServices";
import { browserKeyStorage } from "./browserKeyStorage";
import { browserPushService } from "./browserPushService";
import { browserTokenStorage } from "./browserTokenStorage";

export const browserDeviceServices: DeviceServices = {
  ...browserFileServices,
  tokenStorage: browserTokenStorage,
  stateStorage: createEncryptedStorage(browserKeyStorage),
  DateTimeInput: BrowserDateTimeInput,
  openSystemSettings: async () => alert("On a phone, this opens the settings of the app."),
  pushService: browserPushService,
  // A path stands in for a link. Without one, a reload restarts on Home, as a phone does.
  linking: { enabled: location.pathname !== "/", prefixes: [] },
  setAppearance(appearance) {
    document.documentElement.style.colorScheme = appearance === "system" ? "" : appearance;
  },
};
