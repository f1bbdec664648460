import { createApp } from "@kairan/mobile/src/createApp";
import { registerRootComponent } from "expo";

import { apiUrl } from "./src/apiUrl";
import { browserDeviceServices } from "./src/browserDeviceServices";
import { DesktopFrame } from "./src/DesktopFrame";
import { PhoneScreen } from "./src/PhoneScreen";

const MAX_PHONE_WIDTH = 600;

if (window.innerWidth > MAX_PHONE_WIDTH) {
  registerRootComponent(DesktopFrame);
} else {
  const App = createApp(apiUrl, browserDeviceServices);
  registerRootComponent(() => (
    <PhoneScreen>
      <App />
    </PhoneScreen>
  ));
}
