import { skipToken } from "@reduxjs/toolkit/query";

import { usePageItems } from "../../api/pagination";
import type { GroupMember, Person } from "../../api/schema";
import { useListMembersQuery } from "../groups/groupsApi";
import { useSearchPeopleInfiniteQuery } from "../people/peopleApi";
import type { BroadcastTarget } from "../posts/broadcastTarget";

/** The members of `groupId`, or for a broadcast, the stores' staff who match `searchText`. */
export function useMentionCandidates(
  groupId: string,
  target: BroadcastTarget | null,
  searchText: string | undefined,
): (GroupMember | Person)[] | undefined {
  const { currentData: members } = useListMembersQuery(target ? skipToken : groupId);
  const peopleQuery = useSearchPeopleInfiniteQuery(
    target && searchText !== undefined ? { searchText } : skipToken,
  );
  const people = usePageItems(peopleQuery);

  if (!target) return members;
  if (target === "allStores") return people?.filter((person) => person.role !== "hq_admin");
  return people?.filter((person) => target.some((store) => store.name === person.homeStoreName));
}
