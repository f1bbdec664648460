import type { GroupCounts } from "../../api/schema";
import { useListGroupCountsQuery } from "./groupsApi";

export function useGroupCounts(groupId: string): GroupCounts | undefined {
  return useListGroupCountsQuery().data?.find((counts) => counts.groupId === groupId);
}

export function useTotalUnconfirmedCount(): number {
  const { data: allCounts = [] } = useListGroupCountsQuery();
  return allCounts.reduce((total, counts) => total + counts.unconfirmedCount, 0);
}
