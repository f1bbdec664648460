import { type BaseQueryFn, createApi, type TagDescription } from "@reduxjs/toolkit/query/react";
import type { AxiosRequestConfig } from "axios";

import type { ApiClient } from "./apiClient";
import { type ApiError, convertToApiError } from "./apiError";

export const CACHE_TAGS = [
  "ApiKeys",
  "Broadcasts",
  "Comments",
  "Confirmations",
  "CurrentUser",
  "Feed",
  "FollowUp",
  "GroupCounts",
  "Groups",
  "Invites",
  "Links",
  "Notices",
  "Post",
  "ReadCount",
  "Room",
  "RoomList",
  "Tags",
  "UnconfirmedPosts",
] as const;

export type CacheTag = TagDescription<(typeof CACHE_TAGS)[number]>;

export interface EndpointOptions {
  /** For a mutation whose caller shows the error, or that the user did not start. */
  suppressErrorToast?: boolean;
}

type AxiosBaseQuery = BaseQueryFn<
  AxiosRequestConfig,
  unknown,
  ApiError,
  EndpointOptions,
  EndpointOptions
>;

const sendBaseQuery: AxiosBaseQuery = async (config, { extra, signal }, options) => {
  // RTK Query types the thunk's extra argument as `unknown`; `createAppStore` provides it.
  const { apiClient } = extra as { apiClient: ApiClient };
  try {
    return { data: await apiClient.sendRequest({ ...config, signal }) };
  } catch (error) {
    return { error: convertToApiError(error), meta: options };
  }
};

/** The cache of all server data. Each feature injects its own endpoints. */
export const baseApi = createApi({
  baseQuery: sendBaseQuery,
  tagTypes: CACHE_TAGS,
  endpoints: () => ({}),
});
