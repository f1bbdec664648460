import type { RegisterDeviceRequest } from "../api/schema";

/** "undetermined" means that the system prompt can still be shown. */
export type PushPermission = "granted" | "undetermined" | "denied" | "unsupported";

/** The `data` of a push: the type of its notice and the id of its source. */
export interface PushPayload {
  type: string;
  refId: string;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<void>;
  getDeviceToken(): Promise<RegisterDeviceRequest>;
  /** Also reports the tap that started the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (payload: PushPayload) => void): () => void;
}
