import { isRunningInExpoGo } from "expo";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { PushPayload, PushService } from "./PushService";

// Matches `defaultChannel` in app.json.
const ANDROID_CHANNEL_ID = "default";

function parsePayload({ content, trigger }: Notifications.NotificationRequest): PushPayload | null {
  // On iOS, `content.data` is filled only for a push from Expo's hosted service.
  const { type, refId } = (trigger && "payload" in trigger ? trigger.payload : content.data) ?? {};
  return typeof type === "string" && typeof refId === "string" ? { type, refId } : null;
}

export const nativePushService: PushService = {
  async getPermission() {
    // Expo Go has no device token for this app's bundle identifier.
    if (isRunningInExpoGo()) return "unsupported";
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return "granted";
    return canAskAgain ? "undetermined" : "denied";
  },

  async requestPermission() {
    await createAndroidChannel();
    await Notifications.requestPermissionsAsync();
  },

  async getDeviceToken() {
    await createAndroidChannel();
    const { data: token } = await Notifications.getDevicePushTokenAsync();
    return { platform: Platform.OS === "ios" ? "ios" : "android", token };
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const payload = parsePayload(response.notification.request);
      if (payload) listener(payload);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

/** Android 13 prompts only once a channel exists, and earlier versions never prompt. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: "Notices and messages",
    importance: Notifications.AndroidImportance.HIGH,
  });
}
