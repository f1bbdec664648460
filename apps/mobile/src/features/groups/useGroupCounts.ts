import type { GroupCounts } from "../../api/schema";
import { useQueueItems } from "../sendQueue/useQueueItems";
import { useListGroupCountsQuery } from "./groupsApi";

/** The counts of every group, in which a queued confirmation already counts as made. */
export function useAllGroupCounts(): GroupCounts[] {
  const { data: allCounts = [] } = useListGroupCountsQuery();
  const confirmations = useQueueItems("confirmation").filter((item) => item.status !== "failed");

  return allCounts.map((counts) => {
    const queued = confirmations.filter((item) => item.payload.groupId === counts.groupId);
    return { ...counts, unconfirmedCount: Math.max(0, counts.unconfirmedCount - queued.length) };
  });
}

export function useGroupCounts(groupId: string): GroupCounts | undefined {
  return useAllGroupCounts().find((counts) => counts.groupId === groupId);
}

export function useTotalUnconfirmedCount(): number {
  return useAllGroupCounts().reduce((total, counts) => total + counts.unconfirmedCount, 0);
}
