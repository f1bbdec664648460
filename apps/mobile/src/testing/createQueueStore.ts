import { configureStore } from "@reduxjs/toolkit";
import { persistStore } from "redux-persist";

import type { DeviceServices } from "../device/DeviceServices";
import { restoreSession } from "../features/auth/sessionThunks";
import type { NewQueueItem, QueueItem } from "../features/sendQueue/queueItem";
import { createSendQueueMiddleware } from "../features/sendQueue/sendQueueMiddleware";
import { createRootReducer } from "../redux/rootReducer";

interface SendAttempt {
  item: QueueItem;
  resolve: () => void;
  /** Rejects with the HTTP `status`, or as a timeout if it is null. */
  reject: (status: number | null) => void;
}

// Long enough for redux-persist's writes, and much shorter than any retry delay.
const FLUSH_TIME_MS = 20;

export function flushQueue() {
  return jest.advanceTimersByTimeAsync(FLUSH_TIME_MS);
}

export function buildQueueItem(id: string, fields?: object): NewQueueItem<"post"> {
  const payload = { title: `Title ${id}` };
  return { id, kind: "post", targetId: "a", label: "Post", text: id, payload, ...fields };
}

/** The persisted queue under fake timers, with a sender whose attempts the test settles. */
export async function createQueueStore(device: DeviceServices, maxFailureCount?: number) {
  const attempts: SendAttempt[] = [];
  const apiClient = { sendRequest: jest.fn(async () => ({ id: "uploaded" })) };
  const send = (item: QueueItem) => () =>
    new Promise<void>((resolve, rejectPromise) => {
      const reject = (status: number | null) =>
        rejectPromise({ status, code: "error", message: `Status ${status}`, field: null });
      attempts.push({ item, resolve, reject });
    });

  const senders = (["post", "comment", "confirmation"] as const).map((kind) => ({
    kind,
    maxFailureCount,
    send,
  }));
  const store = configureStore({
    reducer: createRootReducer(device.stateStorage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { apiClient, device } },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createSendQueueMiddleware(senders)),
  });
  const persistor = persistStore(store);
  await flushQueue();
  await store.dispatch(restoreSession());

  return { store, persistor, attempts, apiClient };
}
