import { isAfter } from "date-fns/isAfter";
import { StyleSheet, View } from "react-native";

import type { PendingMember, PostResponse } from "../../api/schema";
import { formatDay } from "../../lib/dates";
import { MessageMemberButton } from "../rooms/MessageMemberButton";
import { UserRow } from "../users/UserRow";
import { formatReminderTime } from "./reminderTexts";
import { RemindMemberButton } from "./RemindMemberButton";

interface PendingMemberRowProps {
  member: PendingMember;
  post: PostResponse;
}

export function PendingMemberRow({ member, post }: PendingMemberRowProps) {
  return (
    <UserRow
      user={member}
      subtitle={explainPendingState(member, post)}
      trailing={
        <View style={styles.actions}>
          <MessageMemberButton member={member} />
          {post.canManage && <RemindMemberButton postId={post.id} member={member} />}
        </View>
      }
    />
  );
}

function explainPendingState(member: PendingMember, post: PostResponse): string | undefined {
  if (member.remindedAt) return `Reminded ${formatReminderTime(member.remindedAt)}`;
  if (member.membershipKind === "help") return `Helping from ${member.homeStoreName}`;
  if (isAfter(member.joinedAt, post.createdAt)) return `Joined ${formatDay(member.joinedAt)}`;
  return undefined;
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row" },
});
