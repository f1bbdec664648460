import { App } from "@kairan/mobile/src/App";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { SafeAreaFrameContext, SafeAreaInsetsContext } from "react-native-safe-area-context";

import { AccountPicker } from "./AccountPicker";
import { apiUrl } from "./apiUrl";
import { browserDeviceServices } from "./browserDeviceServices";
import "./preview.css";

const PHONE_INSETS = { top: 47, right: 0, bottom: 24, left: 0 };

/** The app with a phone's safe areas, and the account picker where the status bar would be. */
export function PhoneScreen() {
  const { width, height } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <App apiUrl={apiUrl} deviceServices={browserDeviceServices} />
      </SafeAreaInsetsContext>
      <details
        className="status-bar"
        onToggle={(event) => setIsPickerOpen(event.currentTarget.open)}
      >
        <summary>Demo accounts</summary>
        {isPickerOpen && <AccountPicker />}
      </details>
    </SafeAreaFrameContext>
  );
}
