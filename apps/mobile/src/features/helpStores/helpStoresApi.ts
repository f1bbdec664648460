import { baseApi } from "../../api/baseApi";
import { type Cursor, cursorPagination } from "../../api/pagination";
import type {
  ApproveHelpRequest,
  HelpMembership,
  HelpMembershipPage,
  JoinHelpStoreRequest,
} from "../../api/schema";
import { GROUP_CHANGE_TAGS } from "../groups/groupChangeTags";

type MembershipArgument = { membershipId: string };

const helpStoresApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listOwnHelpMemberships: build.query<HelpMembership[], void>({
      query: () => ({ url: "/me/help-memberships" }),
      transformResponse: (page: HelpMembershipPage) => page.items,
      providesTags: ["Groups"],
    }),
    listHelpMemberships: build.infiniteQuery<HelpMembershipPage, void, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({ url: "/help-memberships", params: { cursor: pageParam } }),
      providesTags: ["Groups"],
    }),
    requestHelpMembership: build.mutation<HelpMembership, JoinHelpStoreRequest>({
      query: (data) => ({ method: "POST", url: "/help-memberships", data }),
      invalidatesTags: ["Groups"],
      extraOptions: { suppressErrorToast: true },
    }),
    approveHelpRequest: build.mutation<void, MembershipArgument & ApproveHelpRequest>({
      query: ({ membershipId, ...data }) => ({
        method: "POST",
        url: `/help-memberships/${membershipId}/approve`,
        data,
      }),
      invalidatesTags: GROUP_CHANGE_TAGS,
    }),
    declineHelpRequest: build.mutation<void, MembershipArgument>({
      query: ({ membershipId }) => ({
        method: "POST",
        url: `/help-memberships/${membershipId}/decline`,
      }),
      invalidatesTags: ["Groups"],
    }),
    endHelpMembership: build.mutation<void, MembershipArgument>({
      query: ({ membershipId }) => ({
        method: "POST",
        url: `/help-memberships/${membershipId}/end`,
      }),
      invalidatesTags: GROUP_CHANGE_TAGS,
    }),
    replaceHelpCode: build.mutation<void, { groupId: string }>({
      query: ({ groupId }) => ({ method: "POST", url: `/groups/${groupId}/help-code` }),
      invalidatesTags: ["Groups"],
    }),
  }),
});

/** Puts a new request in the cached list, so that it shows before the list is refetched. */
export function cacheOwnHelpMembership(membership: HelpMembership) {
  return helpStoresApi.util.updateQueryData("listOwnHelpMemberships", undefined, (memberships) => [
    membership,
    ...memberships.filter(({ id }) => id !== membership.id),
  ]);
}

export const {
  useListOwnHelpMembershipsQuery,
  useListHelpMembershipsInfiniteQuery,
  useRequestHelpMembershipMutation,
  useApproveHelpRequestMutation,
  useDeclineHelpRequestMutation,
  useEndHelpMembershipMutation,
  useReplaceHelpCodeMutation,
} = helpStoresApi;
