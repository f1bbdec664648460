import { useSelector } from "react-redux";

import type { JoinedGroup } from "../../api/schema";
import { selectChosenGroupId } from "./currentGroupSlice";
import { useListGroupsQuery } from "./groupsApi";

/** Returns the group chosen in the switcher, or the home store once that one is out of reach. */
export function useCurrentGroup(): JoinedGroup | undefined {
  const chosenGroupId = useSelector(selectChosenGroupId);
  const { data: groups } = useListGroupsQuery();
  return groups?.find((group) => group.id === chosenGroupId) ?? groups?.[0];
}
