import { skipToken } from "@reduxjs/toolkit/query";
import { useDebounce } from "use-debounce";

import { usePageItems } from "../../api/pagination";
import type { GroupMember, Person } from "../../api/schema";
import { SEARCH_DEBOUNCE_MS } from "../../components/useSearchField";
import { useListMembersQuery } from "../groups/groupsApi";
import { useSearchPeopleInfiniteQuery } from "../people/peopleApi";
import { MAX_NAME_SEARCH_LENGTH } from "../people/useNameSearch";
import type { BroadcastTarget } from "../posts/broadcastTarget";

/** The members of `groupId`, or for a broadcast, the stores' staff who match `searchText`. */
export function useMentionCandidates(
  groupId: string,
  target: BroadcastTarget | null,
  searchText: string | undefined,
): (GroupMember | Person)[] | undefined {
  const { currentData: members } = useListMembersQuery(target ? skipToken : groupId);
  // An unfinished mention extends to the cursor, so it can be a whole sentence.
  const [name] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const canSearch = target && name !== undefined && name.length <= MAX_NAME_SEARCH_LENGTH;
  const { data } = useSearchPeopleInfiniteQuery(canSearch ? { searchText: name } : skipToken);
  // `data` keeps the picker open while the next results load.
  const people = usePageItems({ currentData: data });

  if (!target) return members;
  if (target === "allStores") return people?.filter((person) => person.role !== "hq_admin");
  return people?.filter((person) => target.some((store) => store.name === person.homeStoreName));
}
