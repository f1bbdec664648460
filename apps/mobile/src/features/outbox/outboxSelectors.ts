import { formatNumber } from "../../lib/text";
import { selectQueueItems } from "../sendQueue/sendQueueSlice";

export function selectFailedItemCount(state: RootState): number {
  return selectQueueItems(state).filter((item) => item.status === "failed").length;
}

export function selectOutboxSummary(state: RootState): string {
  const failedCount = selectFailedItemCount(state);
  if (failedCount > 0) return `${formatNumber(failedCount)} not sent`;

  const itemCount = selectQueueItems(state).length;
  return itemCount > 0 ? `${formatNumber(itemCount)} waiting` : "All sent";
}
