import type { PushPayload, PushPermission, PushService } from "../device/PushService";

export class FakePushService implements PushService {
  /** Set while the app is subscribed. */
  tapPush?: (payload: PushPayload) => void;

  constructor(
    public permission: PushPermission = "unsupported",
    private launchPayload?: PushPayload,
  ) {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permission = "granted";
  }

  async getDeviceToken() {
    return { platform: "ios", token: "device-token" } as const;
  }

  subscribeToTaps(listener: (payload: PushPayload) => void) {
    this.tapPush = listener;
    if (this.launchPayload) listener(this.launchPayload);
    return () => {
      this.tapPush = undefined;
    };
  }
}
