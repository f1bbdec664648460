import type { BroadcastSummary } from "../../api/schema";
import { formatDayAndTime } from "../../lib/dates";
import { formatCount } from "../../lib/text";

export function isBroadcastOpen({ post, progress }: BroadcastSummary): boolean {
  return post.requiresConfirm && progress.confirmedCount < progress.memberCount;
}

/** "To all stores · today, 7:30". */
export function describeBroadcast({ post, storeCount }: BroadcastSummary): string {
  const stores = post.toAllStores ? "all stores" : formatCount(storeCount, "store");
  return `To ${stores} · ${formatDayAndTime(post.createdAt)}`;
}
