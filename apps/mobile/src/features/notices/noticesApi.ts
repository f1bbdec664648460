import { baseApi, type CacheTag } from "../../api/baseApi";
import { type Cursor, cursorPagination } from "../../api/pagination";
import type { NoticeFilter, NoticePage, NoticeResponse, UnreadNoticeCount } from "../../api/schema";

/** Refetches the lists without the unread count. */
export const NOTICE_LIST_TAG: CacheTag = { type: "Notices", id: "list" };

function getSourceTags({ source }: NoticeResponse): CacheTag[] {
  return source && "postId" in source ? [{ type: "Notices", id: source.postId }] : [];
}

const noticesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listNotices: build.infiniteQuery<NoticePage, NoticeFilter, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: "/notices",
        params: { filter: queryArg, cursor: pageParam },
      }),
      // The user's groups decide which sources are readable.
      providesTags: (data) => [
        NOTICE_LIST_TAG,
        "Groups",
        ...(data?.pages.flatMap((page) => page.items.flatMap(getSourceTags)) ?? []),
      ],
    }),
    findLatestNotice: build.query<NoticeResponse | null, { refId: string }>({
      query: ({ refId }) => ({ url: "/notices", params: { refId, limit: 1 } }),
      transformResponse: (page: NoticePage) => page.items.at(0) ?? null,
    }),
    getUnreadNoticeCount: build.query<number, void>({
      query: () => ({ url: "/notices/unread-count" }),
      transformResponse: (response: UnreadNoticeCount) => response.unreadCount,
      providesTags: ["Notices"],
    }),
    markNoticeRead: build.mutation<void, { noticeId: string }>({
      query: ({ noticeId }) => ({ method: "POST", url: `/notices/${noticeId}/read` }),
      invalidatesTags: ["Notices"],
      // The source still opens offline, and the notice keeps its unread mark.
      extraOptions: { suppressErrorToast: true },
    }),
    markPostNoticesRead: build.mutation<void, { postId: string }>({
      query: ({ postId }) => ({ method: "POST", url: `/posts/${postId}/notices/read` }),
      invalidatesTags: (_, error) => (error ? [] : ["Notices"]),
      // The user did not ask for this call, so a failure only leaves the badge unchanged.
      extraOptions: { suppressErrorToast: true },
    }),
    markAllNoticesRead: build.mutation<void, void>({
      query: () => ({ method: "POST", url: "/notices/read-all" }),
      invalidatesTags: ["Notices"],
    }),
  }),
});

export const {
  useListNoticesInfiniteQuery,
  useLazyFindLatestNoticeQuery,
  useGetUnreadNoticeCountQuery,
  useMarkNoticeReadMutation,
  useMarkPostNoticesReadMutation,
  useMarkAllNoticesReadMutation,
} = noticesApi;
