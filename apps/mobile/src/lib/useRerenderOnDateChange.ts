import { useSyncExternalStore } from "react";

// An interval, because a timeout until midnight stalls while the phone sleeps.
const CHECK_INTERVAL_MS = 10_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Keeps a text such as "today" correct in a memoized row, whose props outlive the day. */
export function useRerenderOnDateChange(): void {
  useSyncExternalStore(subscribeToClock, () => new Date().toDateString());
}
