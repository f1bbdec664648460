import { min } from "date-fns/min";

import { useGetConfirmationsQuery } from "./confirmationsApi";
import { RemindAllButton } from "./RemindAllButton";
import { useReminders } from "./useReminders";

/** Reminds the pending members of one post. */
export function RemindControls({ postId }: { postId: string }) {
  const pendingMembers = useGetConfirmationsQuery({ postId }).currentData?.pendingMembers ?? [];
  const { canRemind, sendReminders, isSending } = useReminders(postId);

  const eligibleMembers = pendingMembers.filter(canRemind);
  const nextTimes = pendingMembers
    .filter((member) => !canRemind(member))
    .flatMap((member) => member.nextReminderAt ?? []);
  const audience = {
    eligibleCount: eligibleMembers.length,
    privateCount: eligibleMembers.filter((member) => member.status === "private").length,
    nextReminderAt: nextTimes.length > 0 ? min(nextTimes).toISOString() : null,
  };

  return <RemindAllButton audience={audience} isSending={isSending} onRemind={sendReminders} />;
}
