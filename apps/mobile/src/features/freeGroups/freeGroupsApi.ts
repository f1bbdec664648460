import { baseApi } from "../../api/baseApi";
import type { AddGroupMembersRequest } from "../../api/schema";
import { GROUP_CHANGE_TAGS } from "../groups/groupChangeTags";

const freeGroupsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    addGroupMembers: build.mutation<void, { groupId: string } & AddGroupMembersRequest>({
      query: ({ groupId, ...data }) => ({
        method: "POST",
        url: `/groups/${groupId}/members`,
        data,
      }),
      invalidatesTags: GROUP_CHANGE_TAGS,
    }),
    removeGroupMember: build.mutation<void, { groupId: string; userId: string }>({
      query: ({ groupId, userId }) => ({
        method: "DELETE",
        url: `/groups/${groupId}/members/${userId}`,
      }),
      invalidatesTags: GROUP_CHANGE_TAGS,
    }),
  }),
});

export const { useAddGroupMembersMutation, useRemoveGroupMemberMutation } = freeGroupsApi;
