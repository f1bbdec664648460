import { skipToken } from "@reduxjs/toolkit/query";

import type { GroupMember, PostResponse } from "../../api/schema";
import { useListMembersQuery } from "../groups/groupsApi";
import { useGetGroupDetailsQuery } from "../groups/groupSettingsApi";

/** The members of the group of `post`, also for an HQ admin who reads a store's copy. */
export function usePostMembers({ groupId, isRecipient }: PostResponse): GroupMember[] | undefined {
  const { data: members } = useListMembersQuery(isRecipient ? groupId : skipToken);
  const { data: store } = useGetGroupDetailsQuery(isRecipient ? skipToken : { groupId });
  return members ?? store?.members;
}
