import { type PropsWithChildren, useEffect } from "react";
import { useSelector } from "react-redux";

import { useAppServices } from "../../device/appServices";
import { ThemeProvider } from "../../theme/ThemeProvider";
import { selectAppearance } from "./appearanceSlice";

/** Applies the chosen appearance to the app's theme and to the system's own controls. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const { device } = useAppServices();
  const appearance = useSelector(selectAppearance);

  useEffect(() => {
    device.setAppearance(appearance);
  }, [device, appearance]);

  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}
