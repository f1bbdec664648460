import { isAfter } from "date-fns/isAfter";
import { useSelector } from "react-redux";

import type { PendingMember, SendRemindersRequest } from "../../api/schema";
import { useCurrentTime } from "../../lib/useCurrentTime";
import { selectCurrentUserId } from "../auth/authSlice";
import { useSendRemindersMutation } from "./followUpApi";
import { showReminderResult } from "./showReminderResult";

export function useReminders(postId: string) {
  const currentUserId = useSelector(selectCurrentUserId);
  const currentTime = useCurrentTime();
  const [requestReminders, { isLoading: isSending }] = useSendRemindersMutation();

  function canRemind({ id, nextReminderAt }: PendingMember): boolean {
    return id !== currentUserId && !(nextReminderAt && isAfter(nextReminderAt, currentTime));
  }

  async function sendReminders(request: SendRemindersRequest): Promise<void> {
    const { data } = await requestReminders({ postId, ...request });
    if (data) showReminderResult(data.remindedCount);
  }

  return { canRemind, sendReminders, isSending };
}
