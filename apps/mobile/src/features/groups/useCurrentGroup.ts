import { useSelector } from "react-redux";

import type { JoinedGroup } from "../../api/schema";
import { selectCurrentGroupId } from "./currentGroupSlice";
import { useListGroupsQuery } from "./groupsApi";

/** Returns the group selected in the switcher, or the home store if the user has left that one. */
export function useCurrentGroup(): JoinedGroup | undefined {
  const currentGroupId = useSelector(selectCurrentGroupId);
  const { data: groups } = useListGroupsQuery();
  return groups?.find((group) => group.id === currentGroupId) ?? groups?.[0];
}
