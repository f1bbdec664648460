import { baseApi } from "../api/baseApi";
import { connectivityChanged } from "../features/connectivity/connectivitySlice";
import type { AppStore } from "../redux/createAppStore";

export const runningStores = new Set<AppStore>();

/** Cancels running mutations, the queue's retries and the cache's timers, which outlive a test. */
export function stopStore(store: AppStore) {
  runningStores.delete(store);
  store.dispatch(connectivityChanged({ isOnline: false }));
  store.dispatch(baseApi.util.getRunningMutationsThunk()).forEach((mutation) => mutation.abort());
  store.dispatch(baseApi.util.resetApiState());
}
