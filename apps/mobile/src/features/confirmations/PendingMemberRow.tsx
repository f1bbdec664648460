import { isAfter } from "date-fns/isAfter";

import type { PendingMember, PostResponse } from "../../api/schema";
import { formatDay } from "../../lib/dates";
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
      trailing={post.canManage && <RemindMemberButton postId={post.id} member={member} />}
    />
  );
}

function explainPendingState(member: PendingMember, post: PostResponse): string | undefined {
  if (member.remindedAt) return `Reminded ${formatReminderTime(member.remindedAt)}`;
  if (member.membershipKind === "help") return `Helping from ${member.homeStoreName}`;
  if (isAfter(member.joinedAt, post.createdAt)) return `Joined ${formatDay(member.joinedAt)}`;
  return undefined;
}
