import { isRejectedWithValue, type Middleware } from "@reduxjs/toolkit";

import { getErrorMessage } from "../api/apiError";
import type { EndpointOptions } from "../api/baseApi";
import { showToast } from "../components/toast";

interface RequestMeta {
  arg?: { type?: string };
  baseQueryMeta?: EndpointOptions;
}

/** Shows the message of every failed mutation whose endpoint does not set `showsErrorInline`. */
export const errorToastMiddleware: Middleware = () => (next) => (action) => {
  if (isRejectedWithValue(action)) {
    // RTK Query does not export the type of its actions' metadata.
    const { arg, baseQueryMeta } = action.meta as RequestMeta;
    if (arg?.type === "mutation" && !baseQueryMeta?.showsErrorInline) {
      showToast("error", getErrorMessage(action.payload));
    }
  }
  return next(action);
};
