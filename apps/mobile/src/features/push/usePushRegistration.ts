import { useEffect } from "react";
import { AppState } from "react-native";
import { useSelector } from "react-redux";

import { useAppDispatch } from "../../device/appServices";
import { selectIsOnline } from "../connectivity/connectivitySlice";
import { registerForPush } from "./pushThunks";

/** Registers on every reconnect and return to the foreground, as token and permission can change. */
export function usePushRegistration(): void {
  const dispatch = useAppDispatch();
  const isOnline = useSelector(selectIsOnline);

  useEffect(() => {
    if (!isOnline) return;
    void dispatch(registerForPush());
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void dispatch(registerForPush());
    });
    return () => subscription.remove();
  }, [dispatch, isOnline]);
}
