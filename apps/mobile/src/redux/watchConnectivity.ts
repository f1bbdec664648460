import NetInfo from "@react-native-community/netinfo";

import type { ApiClient } from "../api/apiClient";
import { connectivityChanged, selectIsOnline } from "../features/connectivity/connectivitySlice";
import type { AppStore } from "./createAppStore";

const REACHABILITY_TIMEOUT_MS = 8_000;

/** Records in the store whether our server answers. Returns a function that stops doing so. */
export function watchConnectivity(store: AppStore, { baseUrl, socket }: ApiClient): () => void {
  NetInfo.configure({
    reachabilityUrl: `${baseUrl}/health`,
    reachabilityTest: async (response) => response.ok,
    reachabilityRequestTimeout: REACHABILITY_TIMEOUT_MS,
    // Android's own result describes the internet, not our server.
    useNativeReachability: false,
  });

  const unsubscribe = NetInfo.addEventListener(({ isInternetReachable: isOnline }) => {
    if (typeof isOnline === "boolean" && isOnline !== selectIsOnline(store.getState())) {
      store.dispatch(connectivityChanged({ isOnline }));
    }
  });

  const checkReachability = () => void NetInfo.refresh();
  socket.on("connect", checkReachability).on("disconnect", checkReachability);

  return () => {
    unsubscribe();
    socket.off("connect", checkReachability).off("disconnect", checkReachability);
  };
}
