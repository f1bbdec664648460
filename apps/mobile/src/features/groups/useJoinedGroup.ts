import type { JoinedGroup } from "../../api/schema";
import { useListGroupsQuery } from "./groupsApi";

/** Undefined unless the user is a member of `groupId`. */
export function useJoinedGroup(groupId: string): JoinedGroup | undefined {
  return useListGroupsQuery().data?.find((group) => group.id === groupId);
}
