import { baseApi } from "../../api/baseApi";
import { type Cursor, cursorPagination } from "../../api/pagination";
import type {
  BroadcastAudience,
  BroadcastPage,
  BroadcastReport,
  OpenBroadcastCount,
  SendRemindersRequest,
  SendRemindersResponse,
  StoreSelection,
} from "../../api/schema";

// Every rate depends on the stores' current members.
const RATE_TAGS = ["Broadcasts", "Groups"] as const;
// Each row makes the server count the members of every store.
const PAGE_SIZE = 8;

const broadcastsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listBroadcasts: build.infiniteQuery<BroadcastPage, void, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({
        url: "/broadcasts",
        params: { cursor: pageParam, limit: PAGE_SIZE },
      }),
      providesTags: RATE_TAGS,
    }),
    getOpenBroadcastCount: build.query<OpenBroadcastCount, void>({
      query: () => ({ url: "/broadcasts/open-count" }),
      providesTags: RATE_TAGS,
    }),
    getBroadcastReport: build.query<BroadcastReport, { broadcastId: string }>({
      query: ({ broadcastId }) => ({ url: `/broadcasts/${broadcastId}` }),
      providesTags: RATE_TAGS,
    }),
    getBroadcastAudience: build.query<BroadcastAudience, StoreSelection>({
      query: (data) => ({ method: "POST", url: "/broadcasts/audience", data }),
      keepUnusedDataFor: 0,
      providesTags: ["Groups"],
    }),
    sendBroadcastReminders: build.mutation<
      SendRemindersResponse,
      { broadcastId: string } & SendRemindersRequest
    >({
      query: ({ broadcastId, ...data }) => ({
        method: "POST",
        url: `/broadcasts/${broadcastId}/reminders`,
        data,
      }),
      invalidatesTags: (_, error) => (error ? [] : ["Broadcasts", "Confirmations"]),
    }),
  }),
});

export const {
  useListBroadcastsInfiniteQuery,
  useGetOpenBroadcastCountQuery,
  useGetBroadcastReportQuery,
  useGetBroadcastAudienceQuery,
  useSendBroadcastRemindersMutation,
} = broadcastsApi;
