import { baseApi, type CacheTag } from "../../api/baseApi";
import type { Cursor } from "../../api/pagination";
import type {
  AddRoomMembersRequest,
  CreateRoomRequest,
  MarkRoomReadRequest,
  MuteRoomRequest,
  RenameRoomRequest,
  RoomMemberPage,
  RoomMemberResponse,
  RoomPage,
  RoomResponse,
} from "../../api/schema";

const PAGE_SIZE = 100;

type RoomRequest<Body> = { roomId: string } & Body;

export function getRoomChangeTags(roomId: string): CacheTag[] {
  return ["RoomList", { type: "Room", id: roomId }];
}

function getMutationTags(_data: unknown, error: unknown, { roomId }: { roomId: string }) {
  return error ? [] : getRoomChangeTags(roomId);
}

export const roomsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // Loads every page, so that the search and the tab badge cover all rooms, also offline.
    listRooms: build.query<RoomResponse[], void>({
      async queryFn(_argument, _api, _options, sendQuery) {
        const rooms: RoomResponse[] = [];
        let cursor: Cursor = null;
        do {
          const result = await sendQuery({ url: "/rooms", params: { cursor, limit: PAGE_SIZE } });
          if (result.error) return { error: result.error };
          // The base query serves every endpoint, so its data is `unknown`.
          const page = result.data as RoomPage;
          rooms.push(...page.items);
          cursor = page.nextCursor;
        } while (cursor);
        return { data: rooms };
      },
      providesTags: ["RoomList"],
    }),
    getRoom: build.query<RoomResponse, string>({
      query: (roomId) => ({ url: `/rooms/${roomId}` }),
      providesTags: (_data, _error, roomId) => [{ type: "Room", id: roomId }],
    }),
    listRoomMembers: build.query<RoomMemberResponse[], string>({
      query: (roomId) => ({ url: `/rooms/${roomId}/members` }),
      transformResponse: (page: RoomMemberPage) => page.items,
      providesTags: (_data, _error, roomId) => [{ type: "Room", id: roomId }],
    }),
    openRoom: build.mutation<RoomResponse, CreateRoomRequest>({
      query: (data) => ({ method: "POST", url: "/rooms", data }),
      invalidatesTags: (room) => (room ? ["RoomList"] : []),
    }),
    renameRoom: build.mutation<RoomResponse, RoomRequest<RenameRoomRequest>>({
      query: ({ roomId, ...data }) => ({ method: "PATCH", url: `/rooms/${roomId}`, data }),
      extraOptions: { suppressErrorToast: true },
      invalidatesTags: getMutationTags,
    }),
    addRoomMembers: build.mutation<void, RoomRequest<AddRoomMembersRequest>>({
      query: ({ roomId, ...data }) => ({ method: "POST", url: `/rooms/${roomId}/members`, data }),
      invalidatesTags: getMutationTags,
    }),
    removeRoomMember: build.mutation<void, RoomRequest<{ userId: string }>>({
      query: ({ roomId, userId }) => ({
        method: "DELETE",
        url: `/rooms/${roomId}/members/${userId}`,
      }),
      invalidatesTags: getMutationTags,
    }),
    muteRoom: build.mutation<void, RoomRequest<MuteRoomRequest>>({
      query: ({ roomId, ...data }) => ({ method: "PUT", url: `/rooms/${roomId}/mute`, data }),
    }),
    markRoomRead: build.mutation<void, RoomRequest<MarkRoomReadRequest>>({
      query: ({ roomId, ...data }) => ({
        method: "PUT",
        url: `/rooms/${roomId}/read-marker`,
        data,
      }),
      // The user did not ask for this request, so its failure needs no toast.
      extraOptions: { suppressErrorToast: true },
    }),
  }),
});

export const {
  useListRoomsQuery,
  useGetRoomQuery,
  useListRoomMembersQuery,
  useOpenRoomMutation,
  useRenameRoomMutation,
  useAddRoomMembersMutation,
  useRemoveRoomMemberMutation,
  useMuteRoomMutation,
  useMarkRoomReadMutation,
} = roomsApi;
