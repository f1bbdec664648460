import { baseApi } from "../../api/baseApi";
import type { CreateGroupRequest, GroupDetails, GroupResponse } from "../../api/schema";
import { GROUP_CHANGE_TAGS } from "./groupChangeTags";

const groupSettingsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getGroupDetails: build.query<GroupDetails, { groupId: string }>({
      query: ({ groupId }) => ({ url: `/groups/${groupId}` }),
      providesTags: ["Groups"],
    }),
    createGroup: build.mutation<GroupResponse, CreateGroupRequest>({
      query: (data) => ({ method: "POST", url: "/groups", data }),
      invalidatesTags: GROUP_CHANGE_TAGS,
      extraOptions: { suppressErrorToast: true },
    }),
    renameGroup: build.mutation<GroupResponse, { groupId: string; name: string }>({
      query: ({ groupId, ...data }) => ({ method: "PATCH", url: `/groups/${groupId}`, data }),
      invalidatesTags: GROUP_CHANGE_TAGS,
      extraOptions: { suppressErrorToast: true },
    }),
    setGroupArchived: build.mutation<GroupResponse, { groupId: string; archived: boolean }>({
      query: ({ groupId, ...data }) => ({ method: "PATCH", url: `/groups/${groupId}`, data }),
      invalidatesTags: GROUP_CHANGE_TAGS,
    }),
  }),
});

export const {
  useGetGroupDetailsQuery,
  useCreateGroupMutation,
  useRenameGroupMutation,
  useSetGroupArchivedMutation,
} = groupSettingsApi;
