import { baseApi } from "../../api/baseApi";
import { type Cursor, cursorPagination } from "../../api/pagination";
import type { AdminOverview, AdministeredGroupPage, operations } from "../../api/schema";

export type GroupFilter = NonNullable<
  operations["list_administered_groups"]["parameters"]["query"]
>;

const adminApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAdminOverview: build.query<AdminOverview, void>({
      query: () => ({ url: "/admin/overview" }),
      providesTags: ["Groups", "Invites"],
    }),
    listAdministeredGroups: build.infiniteQuery<AdministeredGroupPage, GroupFilter, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: "/admin/groups",
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ["Groups"],
    }),
  }),
});

export const { useGetAdminOverviewQuery, useListAdministeredGroupsInfiniteQuery } = adminApi;
