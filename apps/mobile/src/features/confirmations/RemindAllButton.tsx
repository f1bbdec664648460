import BellRingIcon from "lucide-react-native/icons/bell-ring";
import MoonIcon from "lucide-react-native/icons/moon";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { ReminderAudience, SendRemindersRequest } from "../../api/schema";
import { Button } from "../../components/Button";
import { Icon } from "../../components/Icon";
import { SwitchRow } from "../../components/SwitchRow";
import { formatTime } from "../../lib/dates";
import { formatPersonCount } from "../../lib/text";
import { CompactTextProvider } from "../../theme/CompactTextProvider";
import { spacing } from "../../theme/tokens";

interface RemindAllButtonProps {
  audience: ReminderAudience;
  isSending: boolean;
  onRemind: (request: SendRemindersRequest) => void;
}

/** The button that reminds everyone pending, below the switch that skips private time. */
export function RemindAllButton({ audience, isSending, onRemind }: RemindAllButtonProps) {
  const [skipPrivateTime, setSkipPrivateTime] = useState(true);
  const { eligibleCount, privateCount, nextReminderAt } = audience;
  const recipientCount = eligibleCount - (skipPrivateTime ? privateCount : 0);

  return (
    <View>
      {privateCount > 0 && (
        <View style={styles.switchRow}>
          <CompactTextProvider>
            <SwitchRow
              title={`Skip ${formatPersonCount(privateCount)} on private time`}
              titleWeight="regular"
              leading={<Icon icon={MoonIcon} size={18} color="privateTime" />}
              value={skipPrivateTime}
              onValueChange={setSkipPrivateTime}
            />
          </CompactTextProvider>
        </View>
      )}
      <Button
        label={getButtonLabel(recipientCount, nextReminderAt)}
        icon={BellRingIcon}
        disabled={recipientCount === 0}
        isLoading={isSending}
        onPress={() => onRemind({ skipPrivateTime })}
      />
    </View>
  );
}

function getButtonLabel(recipientCount: number, nextReminderAt: string | null): string {
  if (recipientCount > 0) return `Remind ${formatPersonCount(recipientCount)}`;
  return nextReminderAt ? `Remind again at ${formatTime(nextReminderAt)}` : "Remind";
}

const styles = StyleSheet.create({
  // Cancels the row's own padding.
  switchRow: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
});
