import { useEffect } from "react";
import { useSelector } from "react-redux";

import { useAppDispatch } from "../../device/appServices";
import { useIsAppActive } from "../../lib/useIsAppActive";
import { selectIsOnline } from "../connectivity/connectivitySlice";
import { registerForPush } from "./pushThunks";

/** Registers on every reconnect and return to the foreground, as token and permission can change. */
export function usePushRegistration(): void {
  const dispatch = useAppDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (isOnline && isAppActive) void dispatch(registerForPush());
  }, [dispatch, isOnline, isAppActive]);
}
