import { memo } from "react";
import { StyleSheet } from "react-native";
import { shallowEqual, useSelector } from "react-redux";

import type { MessageResponse } from "../../../api/schema";
import { LabeledDivider } from "../../../components/LabeledDivider";
import { Text } from "../../../components/Text";
import { formatDay } from "../../../lib/dates";
import { capitalizeText } from "../../../lib/text";
import { useRerenderOnDateChange } from "../../../lib/useRerenderOnDateChange";
import { spacing } from "../../../theme/tokens";
import { selectCurrentUserId } from "../../auth/authSlice";
import { describeSystemLine } from "../roomTexts";
import { MessageRow } from "./MessageRow";
import { QueuedMessageRow } from "./QueuedMessageRow";
import { ReadCountRow } from "./ReadCountRow";
import type { TimelineItem } from "./timeline";

interface TimelineRowProps {
  item: TimelineItem;
  onOpenMenu: (message: MessageResponse) => void;
}

// Every change rebuilds the items, but an unchanged item keeps the values of its fields.
function arePropsEqual(previous: TimelineRowProps, next: TimelineRowProps): boolean {
  return shallowEqual(previous.item, next.item) && previous.onOpenMenu === next.onOpenMenu;
}

export const TimelineRow = memo(function TimelineRow({ item, onOpenMenu }: TimelineRowProps) {
  switch (item.type) {
    case "day":
      return <DayDivider date={item.date} />;
    case "unread":
      return <LabeledDivider text="New messages" color="primary" />;
    case "system":
      return <SystemLine message={item.message} />;
    case "message":
      return (
        <MessageRow
          message={item.message}
          startsGroup={item.startsGroup}
          onOpenMenu={() => onOpenMenu(item.message)}
        />
      );
    case "readCount":
      return <ReadCountRow message={item.message} />;
    case "queued":
      return <QueuedMessageRow item={item.queueItem} startsGroup={item.startsGroup} />;
  }
}, arePropsEqual);

function DayDivider({ date }: { date: string }) {
  useRerenderOnDateChange();
  return <LabeledDivider text={capitalizeText(formatDay(date))} />;
}

function SystemLine({ message }: { message: MessageResponse }) {
  const currentUserId = useSelector(selectCurrentUserId);
  return (
    <Text variant="bodySmall" color="onSurfaceMuted" align="center" style={styles.systemLine}>
      {describeSystemLine(message, currentUserId)}
    </Text>
  );
}

const styles = StyleSheet.create({
  systemLine: { paddingHorizontal: spacing.xxl, paddingTop: spacing.md },
});
