import { baseApi } from "../../api/baseApi";
import type { TagPage, TagResponse } from "../../api/schema";

const tagsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listTags: build.query<TagResponse[], { groupId: string }>({
      query: ({ groupId }) => ({ url: `/groups/${groupId}/tags` }),
      transformResponse: (page: TagPage) => page.items,
      providesTags: (_tags, _error, { groupId }) => [{ type: "Tags", id: groupId }],
    }),
  }),
});

export const { useListTagsQuery } = tagsApi;
