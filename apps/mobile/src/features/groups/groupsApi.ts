import { baseApi } from "../../api/baseApi";
import type {
  GroupCounts,
  GroupCountsPage,
  GroupMember,
  GroupMemberPage,
  JoinedGroup,
  JoinedGroupPage,
} from "../../api/schema";

export const groupsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listGroups: build.query<JoinedGroup[], void>({
      query: () => ({ url: "/groups" }),
      transformResponse: (page: JoinedGroupPage) => page.items,
      providesTags: ["Groups"],
    }),
    listMembers: build.query<GroupMember[], string>({
      query: (groupId) => ({ url: `/groups/${groupId}/members` }),
      transformResponse: (page: GroupMemberPage) => page.items,
      providesTags: ["Groups"],
    }),
    listGroupCounts: build.query<GroupCounts[], void>({
      query: () => ({ url: "/me/group-counts" }),
      transformResponse: (page: GroupCountsPage) => page.items,
      providesTags: ["GroupCounts"],
    }),
  }),
});

export const { useListGroupsQuery, useListMembersQuery, useListGroupCountsQuery } = groupsApi;
