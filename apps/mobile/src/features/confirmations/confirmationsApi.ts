import { baseApi } from "../../api/baseApi";
import { type Cursor, cursorPagination } from "../../api/pagination";
import type {
  ConfirmationsResponse,
  ConfirmPostRequest,
  PostPage,
  PostResponse,
} from "../../api/schema";
import { getPostPageTags } from "../posts/postsApi";

export const confirmationsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getConfirmations: build.query<ConfirmationsResponse, { postId: string }>({
      query: ({ postId }) => ({ url: `/posts/${postId}/confirmations` }),
      providesTags: (_data, _error, { postId }) => [{ type: "Confirmations", id: postId }],
    }),
    listUnconfirmedPosts: build.infiniteQuery<PostPage, void, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({ url: "/me/unconfirmed-posts", params: { cursor: pageParam } }),
      providesTags: (data) => ["UnconfirmedPosts", ...getPostPageTags(data?.pages)],
    }),
    confirmPost: build.mutation<PostResponse, { postId: string } & ConfirmPostRequest>({
      query: ({ postId, ...data }) => ({ method: "POST", url: `/posts/${postId}/confirm`, data }),
      extraOptions: { suppressErrorToast: true },
      invalidatesTags: (post) => (post ? [{ type: "Post", id: post.id }, "GroupCounts"] : []),
    }),
  }),
});

export const { useGetConfirmationsQuery, useListUnconfirmedPostsInfiniteQuery } = confirmationsApi;
