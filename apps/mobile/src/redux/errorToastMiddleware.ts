import { isRejectedWithValue, type Middleware } from "@reduxjs/toolkit";

import { getErrorMessage } from "../api/apiError";
import type { EndpointOptions } from "../api/baseApi";
import { showToast } from "../components/toast";
import { itemFailed } from "../features/sendQueue/sendQueueSlice";

interface RequestMeta {
  arg?: { type?: string };
  baseQueryMeta?: EndpointOptions;
}

/** Shows why a queued item failed, or a mutation whose endpoint lacks `suppressErrorToast`. */
export const errorToastMiddleware: Middleware = () => (next) => (action) => {
  if (isRejectedWithValue(action)) {
    // RTK Query does not export the type of its actions' metadata.
    const { arg, baseQueryMeta } = action.meta as RequestMeta;
    if (arg?.type === "mutation" && !baseQueryMeta?.suppressErrorToast) {
      showToast("error", getErrorMessage(action.payload));
    }
  }
  if (itemFailed.match(action)) showToast("error", `Couldn't send. ${action.payload.errorMessage}`);
  return next(action);
};
