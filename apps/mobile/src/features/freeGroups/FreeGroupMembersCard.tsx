import { useNavigation } from "@react-navigation/native";
import UserRoundMinusIcon from "lucide-react-native/icons/user-round-minus";
import UserRoundPlusIcon from "lucide-react-native/icons/user-round-plus";
import { type ReactElement, useState } from "react";

import type { GroupDetails, GroupMember } from "../../api/schema";
import { Card } from "../../components/Card";
import { ExpandableRows } from "../../components/ExpandableRows";
import { IconButton } from "../../components/IconButton";
import { Label } from "../../components/Label";
import { MenuRow } from "../../components/MenuRow";
import { MutationPrompt } from "../../components/MutationPrompt";
import { useGetCurrentUserQuery } from "../auth/authApi";
import { UserRow } from "../users/UserRow";
import { useRemoveGroupMemberMutation } from "./freeGroupsApi";

export function FreeGroupMembersCard({ group }: { group: GroupDetails }) {
  const navigation = useNavigation();
  const { data: user } = useGetCurrentUserQuery();
  const [removeMember] = useRemoveGroupMemberMutation();
  const [memberToRemove, setMemberToRemove] = useState<GroupMember | null>(null);
  const canAddMembers = group.permissions.canAddMembers && !group.archived;
  const canRemoveMembers = group.permissions.canRemoveMembers && !group.archived;

  function renderRow(member: GroupMember): ReactElement {
    return (
      <UserRow
        user={member}
        subtitle={member.homeStoreName}
        trailing={
          <>
            {member.id === group.ownerId && <Label text="Owner" tone="primary" />}
            {canRemoveMembers && member.id !== user?.id && (
              <IconButton
                icon={UserRoundMinusIcon}
                label={`Remove ${member.displayName}`}
                color="onSurfaceMuted"
                onPress={() => setMemberToRemove(member)}
              />
            )}
          </>
        }
      />
    );
  }

  return (
    <>
      <Card title="Members">
        {canAddMembers && (
          <MenuRow
            icon={UserRoundPlusIcon}
            title="Add people"
            onPress={() => navigation.navigate("AddGroupMembers", { groupId: group.id })}
          />
        )}
        <ExpandableRows
          label="Members"
          items={group.members}
          emptyText="No members"
          renderRow={renderRow}
        />
      </Card>
      {memberToRemove && (
        <MutationPrompt
          icon={UserRoundMinusIcon}
          tone="error"
          title={`Remove ${memberToRemove.displayName}?`}
          message={`They can no longer open ${group.name}. Their posts stay.`}
          acceptLabel="Remove"
          sendMutation={() => removeMember({ groupId: group.id, userId: memberToRemove.id })}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </>
  );
}
