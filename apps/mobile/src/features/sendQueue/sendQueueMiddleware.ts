import {
  createListenerMiddleware,
  type ListenerEffectAPI,
  type Middleware,
} from "@reduxjs/toolkit";

import { type ApiError, convertToApiError, isApiError } from "../../api/apiError";
import type { AppDispatch } from "../../device/appServices";
import { selectIsSignedIn } from "../auth/authSlice";
import { selectIsOnline } from "../connectivity/connectivitySlice";
import type { QueueItem, Sender } from "./queueItem";
import { deliverItem } from "./queueThunks";
import { getRetryDelayMs, isUncountedError, isPermanentError } from "./retryPolicy";
import {
  attemptStarted,
  delayElapsed,
  itemDelayed,
  itemFailed,
  selectQueueItem,
  selectQueueItems,
} from "./sendQueueSlice";

type ListenerApi = ListenerEffectAPI<RootState, AppDispatch>;

/** Sends queued items: one at a time within a target, and different targets concurrently. */
export function createSendQueueMiddleware(senders: Sender[]): Middleware {
  const listener = createListenerMiddleware<RootState, AppDispatch>();

  listener.startListening({
    predicate: (_action, state) => selectNextItem(state) !== undefined,
    async effect(_action, api) {
      const item = selectNextItem(api.getState());
      if (!item) return;
      const sender = senders.find(({ kind }) => kind === item.kind);
      if (!sender) throw new Error(`senders has no entry for the kind "${item.kind}"`);

      api.dispatch(attemptStarted(item.id));
      try {
        await api.dispatch(deliverItem(item.id, sender));
      } catch (error) {
        await handleFailure(
          api,
          item.id,
          sender,
          isApiError(error) ? error : convertToApiError(error),
        );
      }
    },
  });
  return listener.middleware;
}

function selectNextItem(state: RootState): QueueItem | undefined {
  if (!selectIsSignedIn(state) || !selectIsOnline(state)) return undefined;

  const blockedKeys = new Set<string>();
  for (const item of selectQueueItems(state)) {
    // With the kind in the key, an unsent comment does not block the confirmation of its post.
    const key = `${item.kind}:${item.targetId}`;
    if (item.status === "waiting" && !blockedKeys.has(key)) return item;
    if (item.status !== "failed") blockedKeys.add(key);
  }
  return undefined;
}

async function handleFailure(
  { dispatch, getState, condition }: ListenerApi,
  id: string,
  { maxFailureCount = Infinity }: Sender,
  error: ApiError,
): Promise<void> {
  const item = selectQueueItem(getState(), id);
  if (!item) return;

  const isCounted = selectIsOnline(getState()) && !isUncountedError(error);
  const failureCount = item.failureCount + (isCounted ? 1 : 0);
  if (isPermanentError(error) || failureCount >= maxFailureCount) {
    const mayBeDelivered = item.mayBeDelivered && !isPermanentError(error);
    dispatch(itemFailed({ id, errorMessage: error.message, mayBeDelivered }));
    return;
  }

  dispatch(itemDelayed({ id, failureCount }));
  const isInterrupted = await condition(
    (_action, state) => selectQueueItem(state, id)?.status !== "delayed",
    getRetryDelayMs(error, item.failureCount),
  );
  if (!isInterrupted) dispatch(delayElapsed(id));
}
