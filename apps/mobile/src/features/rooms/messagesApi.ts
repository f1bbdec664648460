import { baseApi } from "../../api/baseApi";
import { type Cursor, cursorPagination } from "../../api/pagination";
import type { MessagePage, MessageResponse, ReadCount } from "../../api/schema";
import { clearMessage, type MessageHistory, reversePage } from "./messageHistory";

const PAGE_SIZE = 50;
// A history that stays in memory is synchronized by `since` instead of being fetched again.
const HISTORY_LIFETIME_SECONDS = 60 * 60;

function buildPageRequest(roomId: string, params?: { cursor: string } | { since: number }) {
  return { url: `/rooms/${roomId}/messages`, params: { ...params, limit: PAGE_SIZE } };
}

export const messagesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // Not an infinite query, whose next page would overwrite the messages that arrived meanwhile.
    getMessageHistory: build.query<MessageHistory, string>({
      query: (roomId) => buildPageRequest(roomId),
      transformResponse: (page: MessagePage) => ({
        pages: [reversePage(page)],
        pageParams: [null],
      }),
      keepUnusedDataFor: HISTORY_LIFETIME_SECONDS,
    }),
    listOlderMessages: build.query<MessagePage, { roomId: string; cursor: string }>({
      query: ({ roomId, cursor }) => buildPageRequest(roomId, { cursor }),
      transformResponse: reversePage,
    }),
    listMissedEntries: build.query<MessagePage, { roomId: string; since: number }>({
      query: ({ roomId, since }) => buildPageRequest(roomId, { since }),
    }),
    listRoomFiles: build.infiniteQuery<MessagePage, string, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg: roomId, pageParam }) => ({
        url: `/rooms/${roomId}/files`,
        params: { cursor: pageParam, limit: PAGE_SIZE },
      }),
      providesTags: (_data, _error, roomId) => [{ type: "Room", id: roomId }],
      keepUnusedDataFor: 0,
    }),
    getReadCount: build.query<ReadCount, { roomId: string; messageId: string }>({
      query: ({ messageId }) => ({ url: `/messages/${messageId}/read-count` }),
      providesTags: (_data, _error, { roomId }) => [{ type: "ReadCount", id: roomId }],
    }),
    deleteMessage: build.mutation<void, MessageResponse>({
      query: (message) => ({ method: "DELETE", url: `/messages/${message.id}` }),
    }),
  }),
});

export function updateHistory(roomId: string, mutate: (history: MessageHistory) => void) {
  return messagesApi.util.updateQueryData("getMessageHistory", roomId, mutate);
}

export function clearCachedMessage({ roomId, id }: MessageResponse) {
  return updateHistory(roomId, (history) => clearMessage(history, id));
}

export const {
  useGetMessageHistoryQuery,
  useLazyListOlderMessagesQuery,
  useListRoomFilesInfiniteQuery,
  useGetReadCountQuery,
  useDeleteMessageMutation,
} = messagesApi;
