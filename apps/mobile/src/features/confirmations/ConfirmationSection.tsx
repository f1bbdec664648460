import BellIcon from "lucide-react-native/icons/bell";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { PostResponse } from "../../api/schema";
import { ExpandableRows } from "../../components/ExpandableRows";
import { IconText } from "../../components/IconText";
import { SectionFallback } from "../../components/SectionFallback";
import { SegmentedControl } from "../../components/SegmentedControl";
import { spacing } from "../../theme/tokens";
import { useGetConfirmationsQuery } from "./confirmationsApi";
import { ConfirmedMemberRow } from "./ConfirmedMemberRow";
import { PendingMemberRow } from "./PendingMemberRow";
import { ProgressCard } from "./ProgressCard";
import { formatReminderTime } from "./reminderTexts";

/** Who has and has not confirmed `post`, for its author and managers. */
export function ConfirmationSection({ post }: { post: PostResponse }) {
  const confirmationsQuery = useGetConfirmationsQuery({ postId: post.id });
  const [chosenList, setChosenList] = useState<"pending" | "confirmed">();
  const confirmations = confirmationsQuery.currentData;
  if (!confirmations)
    return <SectionFallback query={confirmationsQuery} contentName="confirmations" />;

  const { pendingMembers, confirmedMembers, lastRemindedAt } = confirmations;
  const shownList = chosenList ?? (pendingMembers.length > 0 ? "pending" : "confirmed");

  return (
    <View>
      <View style={styles.summary}>
        <ProgressCard progress={confirmations} dueAt={post.confirmDueAt}>
          {lastRemindedAt && (
            <IconText
              icon={BellIcon}
              text={`Last reminder ${formatReminderTime(lastRemindedAt)}`}
            />
          )}
        </ProgressCard>
        <SegmentedControl
          segments={[
            { value: "pending", label: `Pending · ${pendingMembers.length}` },
            { value: "confirmed", label: `Confirmed · ${confirmedMembers.length}` },
          ]}
          selectedValue={shownList}
          onSelect={setChosenList}
        />
      </View>
      {shownList === "pending" && (
        <ExpandableRows
          label="Pending members"
          items={pendingMembers}
          emptyText="Nobody is pending."
          renderRow={(member) => <PendingMemberRow member={member} post={post} />}
        />
      )}
      {shownList === "confirmed" && (
        <ExpandableRows
          label="Confirmed members"
          items={confirmedMembers}
          emptyText="Nobody has confirmed yet."
          renderRow={(member) => <ConfirmedMemberRow member={member} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md + 2, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
