import { registerRootComponent } from "expo";

import { DesktopFrame } from "./src/DesktopFrame";
import { PhoneScreen } from "./src/PhoneScreen";

const MAX_PHONE_WIDTH = 600;

registerRootComponent(window.innerWidth > MAX_PHONE_WIDTH ? DesktopFrame : PhoneScreen);
