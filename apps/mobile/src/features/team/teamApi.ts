import { baseApi } from "../../api/baseApi";
import type { ColleagueProfile } from "../../api/schema";

const teamApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getColleagueProfile: build.query<ColleagueProfile, { userId: string }>({
      query: ({ userId }) => ({ url: `/users/${userId}` }),
      providesTags: ["Groups"],
    }),
  }),
});

export const { useGetColleagueProfileQuery } = teamApi;
