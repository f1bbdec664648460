import NetInfo from "@react-native-community/netinfo";

import type { ApiClient } from "../api/apiClient";
import { connectivityChanged, selectIsOnline } from "../features/connectivity/connectivitySlice";
import type { AppStore } from "./createAppStore";

const REACHABILITY_TIMEOUT_MS = 8_000;

/** Records in the store whether our server answers. Returns a function that stops doing so. */
export function watchConnectivity(store: AppStore, { baseUrl, socket }: ApiClient): () => void {
  function setOnline(isOnline: boolean): void {
    if (isOnline === selectIsOnline(store.getState())) return;
    // An attempt that began without a network can hang until its 20-second timeout.
    if (isOnline && socket.active && !socket.connected) socket.disconnect().connect();
    store.dispatch(connectivityChanged({ isOnline }));
  }

  NetInfo.configure({
    reachabilityUrl: `${baseUrl}/health`,
    async reachabilityTest(response) {
      setOnline(response.ok);
      return response.ok;
    },
    reachabilityRequestTimeout: REACHABILITY_TIMEOUT_MS,
    // Android's own result describes the internet, not our server.
    useNativeReachability: false,
  });

  // Listeners still receive Android's result, and no event follows if `reachabilityTest` keeps its
  // own. So only `reachabilityTest` can end the offline state.
  const unsubscribe = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable === false) setOnline(false);
  });

  const checkReachability = () => void NetInfo.refresh();
  socket.on("connect", checkReachability).on("disconnect", checkReachability);

  return () => {
    unsubscribe();
    socket.off("connect", checkReachability).off("disconnect", checkReachability);
  };
}
