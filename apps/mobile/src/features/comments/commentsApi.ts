import { baseApi, type CacheTag } from "../../api/baseApi";
import { type Cursor, cursorPagination } from "../../api/pagination";
import type { CommentPage, CommentResponse, CreateCommentRequest } from "../../api/schema";

/** The cache entries that adding or deleting a comment makes stale. The post holds the count. */
export function getCommentChangeTags(postId: string): CacheTag[] {
  return [
    { type: "Comments", id: postId },
    { type: "Post", id: postId },
  ];
}

export const commentsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listComments: build.infiniteQuery<CommentPage, { postId: string }, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: { postId }, pageParam }) => ({
        url: `/posts/${postId}/comments`,
        params: { cursor: pageParam },
      }),
      providesTags: (_data, _error, { postId }) => [{ type: "Comments", id: postId }],
    }),
    createComment: build.mutation<CommentResponse, { postId: string } & CreateCommentRequest>({
      query: ({ postId, ...data }) => ({ method: "POST", url: `/posts/${postId}/comments`, data }),
      extraOptions: { suppressErrorToast: true },
      invalidatesTags: (comment) => (comment ? getCommentChangeTags(comment.postId) : []),
    }),
    deleteComment: build.mutation<void, CommentResponse>({
      query: (comment) => ({ method: "DELETE", url: `/comments/${comment.id}` }),
      invalidatesTags: (_, error, { postId }) => (error ? [] : getCommentChangeTags(postId)),
    }),
  }),
});

export const { useListCommentsInfiniteQuery, useDeleteCommentMutation } = commentsApi;
