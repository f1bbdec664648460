import { createListenerMiddleware, type Middleware } from "@reduxjs/toolkit";

import type { UserSummary } from "../../api/schema";
import type { AppDispatch } from "../../device/appServices";
import { listCachedUsers, updateCachedUsers } from "./cachedUsers";

// `setTimeout` fires at once for a longer delay.
const MAX_DELAY_MS = 2 ** 31 - 1;

/** Ends each cached user's private time at `statusUntil`, for which the server sends no event. */
export function createPrivateTimeMiddleware(): Middleware {
  const listener = createListenerMiddleware<RootState, AppDispatch>();

  listener.startListening({
    predicate: (_action, state, previousState) => state.api.queries !== previousState.api.queries,
    async effect(_action, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      const nextEndTime = Math.min(...new Set(listCachedUsers(getState()).map(getEndTime)));
      const delayMs = Math.max(nextEndTime - Date.now(), 0);
      if (delayMs > MAX_DELAY_MS) return;

      await delay(delayMs);
      const hasEnded = (user: UserSummary) => getEndTime(user) <= nextEndTime;
      dispatch(updateCachedUsers(hasEnded, { status: "working", statusUntil: null }));
    },
  });
  return listener.middleware;
}

function getEndTime({ statusUntil }: UserSummary): number {
  return statusUntil ? Date.parse(statusUntil) : Infinity;
}
