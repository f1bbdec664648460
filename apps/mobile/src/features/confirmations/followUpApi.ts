import { baseApi } from "../../api/baseApi";
import { type Cursor, cursorPagination } from "../../api/pagination";
import type {
  FollowUpCount,
  PostPage,
  SendRemindersRequest,
  SendRemindersResponse,
} from "../../api/schema";

// Any confirmation, post change or membership change can add or remove a post.
const FOLLOW_UP_TAGS = ["FollowUp", "Groups"] as const;

const followUpApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listFollowUpPosts: build.infiniteQuery<PostPage, void, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({ url: "/me/follow-up-posts", params: { cursor: pageParam } }),
      providesTags: FOLLOW_UP_TAGS,
    }),
    getFollowUpCount: build.query<FollowUpCount, void>({
      query: () => ({ url: "/me/follow-up-count" }),
      providesTags: FOLLOW_UP_TAGS,
    }),
    sendReminders: build.mutation<SendRemindersResponse, { postId: string } & SendRemindersRequest>(
      {
        query: ({ postId, ...data }) => ({
          method: "POST",
          url: `/posts/${postId}/reminders`,
          data,
        }),
        invalidatesTags: (_, error, { postId }) =>
          error ? [] : [{ type: "Confirmations", id: postId }],
      },
    ),
  }),
});

export const {
  useListFollowUpPostsInfiniteQuery,
  useGetFollowUpCountQuery,
  useSendRemindersMutation,
} = followUpApi;
