import { CommonActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useSelector } from "react-redux";

import { showToast } from "../../components/toast";
import { useAppDispatch, useAppServices } from "../../device/appServices";
import { useIsAppActive } from "../../lib/useIsAppActive";
import { pendingFilesReceived, selectPickerRoute } from "./pendingFilesSlice";

/** Reopens the screen whose picker outlived the activity. Its `useFilePicker` attaches the files. */
export function PendingFilesListener(): null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { filePicker } = useAppServices().device;
  const route = useSelector(selectPickerRoute);
  const isAppActive = useIsAppActive();

  const recoverFiles = useEffectEvent(async () => {
    if (!route) return;
    try {
      const files = await filePicker.takePendingFiles();
      if (files.length === 0) return;
      dispatch(pendingFilesReceived(files));
      navigation.dispatch(CommonActions.navigate(route.name, route.params));
    } catch {
      showToast("error", "We couldn't get your photo. Attach it again.");
    }
  });

  useEffect(() => {
    if (isAppActive) void recoverFiles();
  }, [isAppActive]);
  return null;
}
