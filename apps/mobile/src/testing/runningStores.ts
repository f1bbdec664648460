import { baseApi } from "../api/baseApi";
import { connectivityChanged } from "../features/connectivity/connectivitySlice";
import type { AppStore } from "../redux/createAppStore";

export const runningStores = new Set<AppStore>();

/** Cancels the queue's retries and the cache's expiry timers, which would keep Jest running. */
export function stopStore(store: AppStore) {
  runningStores.delete(store);
  store.dispatch(connectivityChanged({ isOnline: false }));
  store.dispatch(baseApi.util.resetApiState());
}
