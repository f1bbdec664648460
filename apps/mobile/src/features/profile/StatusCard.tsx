import ClockIcon from "lucide-react-native/icons/clock";
import MoonIcon from "lucide-react-native/icons/moon";
import SunIcon from "lucide-react-native/icons/sun";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { UserStatus } from "../../api/schema";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { RowChevron } from "../../components/RowChevron";
import { SegmentedControl } from "../../components/SegmentedControl";
import { formatDayAndTime } from "../../lib/dates";
import { spacing } from "../../theme/tokens";
import { useGetCurrentUserQuery } from "../auth/authApi";
import { PrivateTimeSheet } from "./PrivateTimeSheet";
import { useSetStatusMutation } from "./profileApi";

export function StatusCard() {
  const { data: user } = useGetCurrentUserQuery();
  const [setStatus, { isLoading, originalArgs }] = useSetStatusMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!user) return null;

  // A change shows while it is being saved, and reverts if that fails.
  const { status, statusUntil = null } = isLoading && originalArgs ? originalArgs : user;

  function selectStatus(selectedStatus: UserStatus): void {
    if (selectedStatus === "private") return setIsSheetOpen(true);
    if (status === "private") void setStatus({ status: "working" });
  }

  return (
    <Card>
      <View>
        <View style={[styles.control, status === "private" && styles.controlAboveRow]}>
          <SegmentedControl<UserStatus>
            segments={[
              { value: "working", label: "Working", icon: SunIcon, selectedColor: "primary" },
              {
                value: "private",
                label: "Private time",
                icon: MoonIcon,
                selectedColor: "privateTime",
              },
            ]}
            selectedValue={status}
            onSelect={selectStatus}
          />
        </View>
        {status === "private" && (
          <ListRow
            title={`Until ${statusUntil ? formatDayAndTime(statusUntil) : "you switch back"}`}
            titleWeight="medium"
            subtitle="Only manager reminders will alert you"
            leading={<Icon icon={ClockIcon} color="privateTime" />}
            trailing={<RowChevron />}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {isSheetOpen && (
          <PrivateTimeSheet
            currentEndTime={statusUntil}
            onSelect={(endTime) =>
              setStatus({ status: "private", statusUntil: endTime?.toISOString() })
            }
            onClose={() => setIsSheetOpen(false)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  control: { padding: spacing.md },
  controlAboveRow: { paddingBottom: spacing.xxs },
});
