import type { PushService } from "@kairan/mobile/src/device/PushService";

const PROMPT_KEY = "preview.showsPushPrompt";

/** The dev server only records pushes. A `preview:push-tap` event stands in for a tap on one. */
export const browserPushService: PushService = {
  getPermission: async () => (localStorage.getItem(PROMPT_KEY) ? "undetermined" : "granted"),
  requestPermission: async () => localStorage.removeItem(PROMPT_KEY),
  getDeviceToken: async () => ({ platform: "android", token: "preview" }),

  subscribeToTaps(listener) {
    const handleEvent = (event: Event) => event instanceof CustomEvent && listener(event.detail);
    window.addEventListener("preview:push-tap", handleEvent);
    return () => window.removeEventListener("preview:push-tap", handleEvent);
  },
};
