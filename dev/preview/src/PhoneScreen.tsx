import { type PropsWithChildren, useState } from "react";
import { useWindowDimensions } from "react-native";
import { SafeAreaFrameContext, SafeAreaInsetsContext } from "react-native-safe-area-context";

import { AccountPicker } from "./AccountPicker";
import "./preview.css";

const PHONE_INSETS = { top: 47, right: 0, bottom: 24, left: 0 };

/** Gives `children` a phone's safe areas, with the account picker in place of the status bar. */
export function PhoneScreen({ children }: PropsWithChildren) {
  const { width, height } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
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
