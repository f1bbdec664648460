import { AppState } from "react-native";

import { isApiError } from "../api/apiError";
import { baseApi, CACHE_TAGS, type CacheTag } from "../api/baseApi";
import { sendPendingSignOuts } from "../features/auth/sessionThunks";
import { selectIsOnline } from "../features/connectivity/connectivitySlice";
import { isPermanentError } from "../features/sendQueue/retryPolicy";
import type { AppStore } from "./createAppStore";

const POLL_INTERVAL_MS = 60_000;
// An event can be lost without a disconnect, for example while Redis restarts.
const POLLED_TAGS: CacheTag[] = ["GroupCounts", "Notices", "RoomList"];

/** A request can fail while the health check passes, in which case no reconnect repeats it. */
function selectFailedQueryTags({ api }: RootState): CacheTag[] {
  return Object.entries(api.provided.keys).flatMap(([key, tags]) => {
    const error = api.queries[key]?.error;
    return isApiError(error) && !isPermanentError(error) ? tags : [];
  });
}

/**
 * Refetches what is on screen after a reconnect and on a return to the foreground, and polls the
 * counts and the failed queries. Returns a function that stops doing so.
 */
export function keepDataFresh(store: AppStore): () => void {
  let isOnline = selectIsOnline(store.getState());

  function refreshData(tags: readonly CacheTag[]): void {
    if (!isOnline || AppState.currentState !== "active") return;
    store.dispatch(baseApi.util.invalidateTags([...tags]));
    void store.dispatch(sendPendingSignOuts());
  }

  const unsubscribe = store.subscribe(() => {
    if (isOnline === selectIsOnline(store.getState())) return;
    isOnline = !isOnline;
    refreshData(CACHE_TAGS);
  });
  const appStateSubscription = AppState.addEventListener("change", () => refreshData(CACHE_TAGS));
  const pollTimer = setInterval(
    () => refreshData([...POLLED_TAGS, ...selectFailedQueryTags(store.getState())]),
    POLL_INTERVAL_MS,
  );

  return () => {
    unsubscribe();
    appStateSubscription.remove();
    clearInterval(pollTimer);
  };
}
