import UserRoundMinusIcon from "lucide-react-native/icons/user-round-minus";
import UserRoundPlusIcon from "lucide-react-native/icons/user-round-plus";
import { type ReactElement, useState } from "react";
import { useSelector } from "react-redux";

import type { UserSummary } from "../../api/schema";
import { Card } from "../../components/Card";
import { ExpandableRows } from "../../components/ExpandableRows";
import { IconButton } from "../../components/IconButton";
import { Label } from "../../components/Label";
import { MenuRow } from "../../components/MenuRow";
import { MutationPrompt } from "../../components/MutationPrompt";
import { selectCurrentUserId } from "../auth/authSlice";
import { UserRow } from "../users/UserRow";

interface MembersCardProps<Member> {
  title: string;
  members: Member[];
  ownerId: string | null;
  describeMember: (member: Member) => string;
  canAddMembers: boolean;
  canRemoveMembers: boolean;
  /** Tells the user what a removed member loses. */
  removalMessage: string;
  onAdd: () => void;
  removeMember: (userId: string) => Promise<{ error?: unknown }>;
}

/** The members of a room or a free group. */
export function MembersCard<Member extends UserSummary>({
  title,
  members,
  ownerId,
  describeMember,
  canAddMembers,
  canRemoveMembers,
  removalMessage,
  onAdd,
  removeMember,
}: MembersCardProps<Member>) {
  const currentUserId = useSelector(selectCurrentUserId);
  const [memberToRemove, setMemberToRemove] = useState<Member | null>(null);

  function renderRow(member: Member): ReactElement {
    return (
      <UserRow
        user={member}
        subtitle={describeMember(member)}
        accessory={member.id === ownerId && <Label text="Owner" tone="primary" />}
        trailing={
          canRemoveMembers &&
          member.id !== currentUserId && (
            <IconButton
              icon={UserRoundMinusIcon}
              label={`Remove ${member.displayName}`}
              color="onSurfaceMuted"
              isFlush
              onPress={() => setMemberToRemove(member)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <Card title={title}>
        {canAddMembers && <MenuRow icon={UserRoundPlusIcon} title="Add people" onPress={onAdd} />}
        <ExpandableRows
          label="Members"
          items={members}
          emptyText="No members"
          renderRow={renderRow}
        />
      </Card>
      {memberToRemove && (
        <MutationPrompt
          icon={UserRoundMinusIcon}
          tone="error"
          title={`Remove ${memberToRemove.displayName}?`}
          message={removalMessage}
          acceptLabel="Remove"
          sendMutation={() => removeMember(memberToRemove.id)}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </>
  );
}
