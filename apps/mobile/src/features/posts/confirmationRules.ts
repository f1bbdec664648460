import type { ConfirmationProgress, PostResponse } from "../../api/schema";
import { formatNumber } from "../../lib/text";

export function needsConfirmation(post: PostResponse): boolean {
  return post.requiresConfirm && post.isRecipient && post.confirmedAt === null;
}

/** Zero for a user who may not see the post's progress. */
export function countPendingMembers({ progress }: PostResponse): number {
  return progress ? progress.memberCount - progress.confirmedCount : 0;
}

/** Rounds to a whole percent, but reaches 100 only when nobody is pending. */
export function getConfirmedPercent({ confirmedCount, memberCount }: ConfirmationProgress): number {
  if (memberCount === 0) return 0;
  if (confirmedCount === memberCount) return 100;
  return Math.min(99, Math.round((100 * confirmedCount) / memberCount));
}

export function describeProgress({ confirmedCount, memberCount }: ConfirmationProgress): string {
  if (memberCount === 0) return "No members";
  return `${formatNumber(confirmedCount)} of ${formatNumber(memberCount)} confirmed`;
}
