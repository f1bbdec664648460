import type { Dispatch } from "@reduxjs/toolkit";

import { baseApi, type CacheTag } from "./baseApi";

const THROTTLE_INTERVAL_MS = 2_000;

/**
 * Returns a function that invalidates tags for an event that arrives in bursts. The first call
 * takes effect at once, and later ones share one refetch for each `THROTTLE_INTERVAL_MS`.
 */
export function createThrottledInvalidator(dispatch: Dispatch): (tags: CacheTag[]) => void {
  const pendingTags = new Map<string, CacheTag>();
  let isThrottled = false;

  function flushTags(): void {
    isThrottled = pendingTags.size > 0;
    if (!isThrottled) return;
    dispatch(baseApi.util.invalidateTags([...pendingTags.values()]));
    pendingTags.clear();
    setTimeout(flushTags, THROTTLE_INTERVAL_MS);
  }

  return (tags) => {
    for (const tag of tags) pendingTags.set(JSON.stringify(tag), tag);
    if (!isThrottled) flushTags();
  };
}
