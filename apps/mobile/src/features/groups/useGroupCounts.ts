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

/** Counts a broadcast once, however many of the user's stores have a copy. */
export function useTotalUnconfirmedCount(): number {
  const totalCount = useAllGroupCounts().reduce(
    (total, counts) => total + counts.unconfirmedCount - counts.duplicateCount,
    0,
  );
  // Queued confirmations of two copies subtract the same broadcast twice.
  return Math.max(0, totalCount);
}
