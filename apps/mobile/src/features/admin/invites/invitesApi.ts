import { baseApi } from "../../../api/baseApi";
import { type Cursor, cursorPagination } from "../../../api/pagination";
import type { CreateInviteRequest, InvitePage, InviteResponse } from "../../../api/schema";

// The `Groups` tag refreshes the uses left when someone joins.
const invitesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listInvites: build.infiniteQuery<InvitePage, void, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({ url: "/invites", params: { cursor: pageParam } }),
      providesTags: ["Groups", "Invites"],
    }),
    getInvite: build.query<InviteResponse, { inviteId: string }>({
      query: ({ inviteId }) => ({ url: `/invites/${inviteId}` }),
      providesTags: ["Groups", "Invites"],
    }),
    createInvite: build.mutation<InviteResponse, CreateInviteRequest>({
      query: (data) => ({ method: "POST", url: "/invites", data }),
      invalidatesTags: ["Invites"],
    }),
    revokeInvite: build.mutation<void, { inviteId: string }>({
      query: ({ inviteId }) => ({ method: "DELETE", url: `/invites/${inviteId}` }),
      invalidatesTags: ["Invites"],
    }),
  }),
});

export const {
  useListInvitesInfiniteQuery,
  useGetInviteQuery,
  useCreateInviteMutation,
  useRevokeInviteMutation,
} = invitesApi;
