import { min } from "date-fns/min";
import BellRingIcon from "lucide-react-native/icons/bell-ring";
import MoonIcon from "lucide-react-native/icons/moon";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { PendingMember } from "../../api/schema";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { SwitchRow } from "../../components/SwitchRow";
import { formatTime } from "../../lib/dates";
import { spacing } from "../../theme/tokens";
import { useGetConfirmationsQuery } from "./confirmationsApi";
import { formatPersonCount } from "./reminderTexts";
import { useReminders } from "./useReminders";

/** The button that reminds all pending members, below the switch that skips private time. */
export function RemindControls({ postId }: { postId: string }) {
  const pendingMembers = useGetConfirmationsQuery({ postId }).currentData?.pendingMembers ?? [];
  const { canRemind, sendReminders, isSending } = useReminders(postId);
  const [skipPrivateTime, setSkipPrivateTime] = useState(true);

  const eligibleMembers = pendingMembers.filter(canRemind);
  const privateCount = eligibleMembers.filter((member) => member.status === "private").length;
  const recipientCount = eligibleMembers.length - (skipPrivateTime ? privateCount : 0);
  const ineligibleMembers = pendingMembers.filter((member) => !canRemind(member));

  return (
    <View>
      {privateCount > 0 && (
        <View style={styles.switchRow}>
          <SwitchRow
            title={`Skip ${formatPersonCount(privateCount)} on private time`}
            titleWeight="regular"
            leading={<Icon icon={MoonIcon} size={18} color="privateTime" />}
            value={skipPrivateTime}
            onValueChange={setSkipPrivateTime}
          />
        </View>
      )}
      <Button
        label={getButtonLabel(recipientCount, ineligibleMembers)}
        icon={BellRingIcon}
        disabled={recipientCount === 0}
        isLoading={isSending}
        onPress={() => sendReminders({ skipPrivateTime })}
      />
    </View>
  );
}

function getButtonLabel(recipientCount: number, ineligibleMembers: PendingMember[]): string {
  if (recipientCount > 0) return `Remind ${formatPersonCount(recipientCount)}`;
  const nextTimes = ineligibleMembers.flatMap((member) => member.nextReminderAt ?? []);
  return nextTimes.length > 0 ? `Remind again at ${formatTime(min(nextTimes))}` : "Remind";
}

const styles = StyleSheet.create({
  // Cancels the row's own padding.
  switchRow: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
});
