import { isAfter } from "date-fns/isAfter";
import * as Haptics from "expo-haptics";
import { useSelector } from "react-redux";

import type { PendingMember, SendRemindersRequest } from "../../api/schema";
import { showToast } from "../../components/toast";
import { formatPersonCount } from "../../lib/text";
import { useCurrentTime } from "../../lib/useCurrentTime";
import { selectCurrentUserId } from "../auth/authSlice";
import { useSendRemindersMutation } from "./followUpApi";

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

export function showReminderResult(remindedCount: number): void {
  if (remindedCount === 0) {
    showToast("error", "No reminder sent. They have confirmed, or were reminded in the last hour.");
    return;
  }
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  showToast("success", `Reminder sent to ${formatPersonCount(remindedCount)}`);
}
