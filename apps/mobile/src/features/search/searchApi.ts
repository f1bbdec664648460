import { baseApi } from "../../api/baseApi";
import type { Cursor } from "../../api/pagination";
import type { PostPage } from "../../api/schema";
import { type FeedFilter, feedEndpoint } from "../posts/postsApi";

/** The server's limit. `fieldLimits` covers request bodies only. */
export const MAX_SEARCH_LENGTH = 100;

const searchApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // Apart from `listPosts`, so that search results take no space in the offline cache.
    searchPosts: build.infiniteQuery<PostPage, FeedFilter, Cursor>(feedEndpoint),
  }),
});

export const { useSearchPostsInfiniteQuery } = searchApi;
