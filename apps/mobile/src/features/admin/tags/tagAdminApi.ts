import { baseApi } from "../../../api/baseApi";
import type {
  AdministeredTag,
  AdministeredTagPage,
  TagSummary,
  UpdateTagRequest,
} from "../../../api/schema";

const tagAdminApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listAdministeredTags: build.query<AdministeredTag[], { groupId: string }>({
      query: ({ groupId }) => ({ url: `/admin/groups/${groupId}/tags` }),
      transformResponse: (page: AdministeredTagPage) => page.items,
      providesTags: (_tags, _error, { groupId }) => [{ type: "Tags", id: groupId }],
    }),
    updateTag: build.mutation<TagSummary, { tagId: string } & UpdateTagRequest>({
      query: ({ tagId, ...data }) => ({ method: "PATCH", url: `/tags/${tagId}`, data }),
      invalidatesTags: ["Tags", "Post"],
      extraOptions: { suppressErrorToast: true },
    }),
    deleteTag: build.mutation<void, { tagId: string }>({
      query: ({ tagId }) => ({ method: "DELETE", url: `/tags/${tagId}` }),
      invalidatesTags: ["Tags", "Post"],
    }),
  }),
});

export const { useListAdministeredTagsQuery, useUpdateTagMutation, useDeleteTagMutation } =
  tagAdminApi;
