import { baseApi } from "../../../api/baseApi";
import { type Cursor, cursorPagination } from "../../../api/pagination";
import type {
  MemberAccount,
  MemberAccountPage,
  UpdateMemberRequest,
  operations,
} from "../../../api/schema";
import { GROUP_CHANGE_TAGS } from "../../groups/groupChangeTags";

export type MemberFilter = NonNullable<operations["search_members"]["parameters"]["query"]>;

const membersApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchMembers: build.infiniteQuery<MemberAccountPage, MemberFilter, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: "/members",
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ["Groups"],
    }),
    getMemberAccount: build.query<MemberAccount, { userId: string }>({
      query: ({ userId }) => ({ url: `/members/${userId}` }),
      providesTags: ["Groups"],
    }),
    updateMember: build.mutation<MemberAccount, { userId: string } & UpdateMemberRequest>({
      query: ({ userId, ...data }) => ({ method: "PATCH", url: `/members/${userId}`, data }),
      invalidatesTags: GROUP_CHANGE_TAGS,
    }),
    deactivateMember: build.mutation<void, { userId: string }>({
      query: ({ userId }) => ({ method: "POST", url: `/members/${userId}/deactivate` }),
      invalidatesTags: GROUP_CHANGE_TAGS,
    }),
    reactivateMember: build.mutation<void, { userId: string }>({
      query: ({ userId }) => ({ method: "POST", url: `/members/${userId}/reactivate` }),
      invalidatesTags: GROUP_CHANGE_TAGS,
    }),
  }),
});

export const {
  useSearchMembersInfiniteQuery,
  useGetMemberAccountQuery,
  useUpdateMemberMutation,
  useDeactivateMemberMutation,
  useReactivateMemberMutation,
} = membersApi;
