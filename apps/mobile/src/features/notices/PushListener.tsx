import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useAppServices } from "../../device/appServices";
import type { PushPayload } from "../../device/PushService";
import { usePushRegistration } from "../push/usePushRegistration";
import { useLazyFindLatestNoticeQuery } from "./noticesApi";
import { useOpenNotice } from "./useOpenNotice";

/** Keeps this device registered and opens the source of a tapped push, while a user is signed in. */
export function PushListener(): null {
  const navigation = useNavigation();
  const { pushService } = useAppServices().device;
  const [findLatestNotice] = useLazyFindLatestNoticeQuery();
  const openNotice = useOpenNotice();
  usePushRegistration();

  const openPush = useEffectEvent(async ({ type, refId }: PushPayload) => {
    // A message adds no notice, so its push names the room.
    if (type === "message") return navigation.navigate("Room", { roomId: refId }, { pop: true });

    const { data: notice } = await findLatestNotice({ refId });
    if (notice) return openNotice(notice);
    navigation.navigate(
      "Main",
      { screen: "Tabs", params: { screen: "Notifications" } },
      { pop: true },
    );
  });

  useEffect(() => pushService.subscribeToTaps((payload) => openPush(payload)), [pushService]);
  return null;
}
