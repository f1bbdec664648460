import { baseApi } from "../../api/baseApi";

const unreadApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    markFeedRead: build.mutation<void, { postId: string }>({
      query: ({ postId }) => ({ method: "POST", url: `/posts/${postId}/read` }),
      // The user did not ask for this call, so a failure only leaves the badge in place.
      extraOptions: { suppressErrorToast: true },
      invalidatesTags: (_, error) => (error ? [] : ["GroupCounts"]),
    }),
  }),
});

export const { useMarkFeedReadMutation } = unreadApi;
