import { baseApi } from "../api/baseApi";
import { connectivityChanged } from "../features/connectivity/connectivitySlice";
import type { AppStore } from "../redux/createAppStore";

export const runningStores = new Set<AppStore>();

/** Keeps `store` from sending further requests, as the end of the app's process would. */
export function stopStore(store: AppStore) {
  runningStores.delete(store);
  store.dispatch(connectivityChanged({ isOnline: false }));
  store.dispatch(baseApi.util.getRunningMutationsThunk()).forEach((mutation) => mutation.abort());
  store.dispatch(baseApi.util.resetApiState());
}
