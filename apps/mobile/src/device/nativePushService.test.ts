import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { nativePushService } from "./nativePushService";

jest.mock("expo", () => ({ isRunningInExpoGo: jest.fn(() => false) }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: "device-token" }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notificationsMock = jest.requireMock("expo-notifications");
const payload = { type: "mention", refId: "post-1" };

function subscribeAfterTap(request: object) {
  const listener = jest.fn();
  notificationsMock.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  nativePushService.subscribeToTaps(listener);
  return listener;
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("reads the system status %j as %s", async (status, expectedPermission) => {
  notificationsMock.getPermissionsAsync.mockResolvedValue(status);

  expect(await nativePushService.getPermission()).toBe(expectedPermission);
});

it("is unsupported in Expo Go", async () => {
  jest.requireMock("expo").isRunningInExpoGo.mockReturnValueOnce(true);

  expect(await nativePushService.getPermission()).toBe("unsupported");
});

it("returns the token with its platform", async () => {
  const expectedToken = { platform: Platform.OS, token: "device-token" };

  expect(await nativePushService.getDeviceToken()).toEqual(expectedToken);
});

it.each([
  [
    "APNs",
    { content: { data: null }, trigger: { type: "push", payload: { aps: {}, ...payload } } },
  ],
  ["FCM", { content: { data: payload }, trigger: { type: "push" } }],
])("reports the payload of the %s push that started the app", (_service, request) => {
  expect(subscribeAfterTap(request)).toHaveBeenCalledWith(payload);
});

it("clears a reported tap, so that the next sign-in does not repeat it", () => {
  subscribeAfterTap({ content: { data: payload }, trigger: null });

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it("ignores a push without a payload", () => {
  expect(subscribeAfterTap({ content: {}, trigger: null })).not.toHaveBeenCalled();
});
