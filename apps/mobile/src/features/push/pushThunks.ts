import type { AppThunk } from "../../device/appServices";
import { pushPermissionChecked, pushPromptDismissed } from "./pushSlice";

/** Reads the permission and, if it is granted, gives the server this device's current token. */
export function registerForPush(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiClient, device }) => {
    const permission = await device.pushService.getPermission();
    dispatch(pushPermissionChecked(permission));
    if (permission !== "granted") return;
    try {
      const data = await device.pushService.getDeviceToken();
      await apiClient.sendRequest({ method: "PUT", url: "/me/push-device", data });
    } catch {
      // Both calls need the network. `usePushRegistration` repeats them.
    }
  };
}

export function requestPushPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    await device.pushService.requestPermission();
    dispatch(pushPromptDismissed());
    await dispatch(registerForPush());
  };
}
