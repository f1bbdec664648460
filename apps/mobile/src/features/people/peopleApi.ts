import { baseApi } from "../../api/baseApi";
import { type Cursor, cursorPagination } from "../../api/pagination";
import type { operations, PersonPage } from "../../api/schema";

export type PeopleFilter = NonNullable<operations["search_people"]["parameters"]["query"]>;

const peopleApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchPeople: build.infiniteQuery<PersonPage, PeopleFilter, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: "/people",
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ["Groups"],
    }),
  }),
});

export const { useSearchPeopleInfiniteQuery } = peopleApi;
