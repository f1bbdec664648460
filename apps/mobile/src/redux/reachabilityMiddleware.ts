import NetInfo from "@react-native-community/netinfo";
import { isRejectedWithValue, type Middleware } from "@reduxjs/toolkit";

import { isApiError } from "../api/apiError";
import { selectIsOnline } from "../features/connectivity/connectivitySlice";
import { itemDelayed } from "../features/sendQueue/sendQueueSlice";

function isUnansweredRequest(action: unknown): boolean {
  return (
    isRejectedWithValue(action) && isApiError(action.payload) && action.payload.status === null
  );
}

/** Checks the connection after a request without an answer. NetInfo alone takes up to a minute. */
export const reachabilityMiddleware: Middleware<object, RootState> =
  (store) => (next) => (action) => {
    const isFailure = isUnansweredRequest(action) || itemDelayed.match(action);
    if (isFailure && selectIsOnline(store.getState())) void NetInfo.refresh();
    return next(action);
  };
