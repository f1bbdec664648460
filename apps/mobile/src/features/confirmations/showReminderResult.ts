import * as Haptics from "expo-haptics";

import { showToast } from "../../components/toast";
import { formatPersonCount } from "../../lib/text";

export function showReminderResult(remindedCount: number): void {
  if (remindedCount === 0) {
    showToast("error", "No reminder sent. They have confirmed, or were reminded in the last hour.");
    return;
  }
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  showToast("success", `Reminder sent to ${formatPersonCount(remindedCount)}`);
}
