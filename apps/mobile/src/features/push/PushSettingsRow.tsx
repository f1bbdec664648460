import BellIcon from "lucide-react-native/icons/bell";
import { useSelector } from "react-redux";

import { MenuRow } from "../../components/MenuRow";
import { useAppDispatch, useAppServices } from "../../device/appServices";
import { selectPushPermission } from "./pushSlice";
import { requestPushPermission } from "./pushThunks";

export function PushSettingsRow() {
  const dispatch = useAppDispatch();
  const { device } = useAppServices();
  const permission = useSelector(selectPushPermission);

  function changePermission(): Promise<void> {
    return permission === "undetermined"
      ? dispatch(requestPushPermission())
      : device.openSystemSettings();
  }

  return (
    <MenuRow
      icon={BellIcon}
      title="Alerts"
      value={permission === "granted" ? "On" : "Off"}
      onPress={changePermission}
    />
  );
}
