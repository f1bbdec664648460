import { useNavigation } from "@react-navigation/native";
import UserRoundMinusIcon from "lucide-react-native/icons/user-round-minus";
import UserRoundPlusIcon from "lucide-react-native/icons/user-round-plus";
import { type ReactElement, useState } from "react";
import { useSelector } from "react-redux";

import type { RoomMemberResponse, RoomResponse } from "../../../api/schema";
import { Card } from "../../../components/Card";
import { ExpandableRows } from "../../../components/ExpandableRows";
import { IconButton } from "../../../components/IconButton";
import { Label } from "../../../components/Label";
import { MenuRow } from "../../../components/MenuRow";
import { MutationPrompt } from "../../../components/MutationPrompt";
import { SectionFallback } from "../../../components/SectionFallback";
import { formatCount } from "../../../lib/text";
import { selectCurrentUserId } from "../../auth/authSlice";
import { UserRow } from "../../users/UserRow";
import { useListRoomMembersQuery, useRemoveRoomMemberMutation } from "../roomsApi";

export function RoomMembersCard({ room }: { room: RoomResponse }) {
  const navigation = useNavigation();
  const isCreator = useSelector(selectCurrentUserId) === room.createdBy;
  const membersQuery = useListRoomMembersQuery(room.id);
  const [removeMember] = useRemoveRoomMemberMutation();
  const [memberToRemove, setMemberToRemove] = useState<RoomMemberResponse | null>(null);
  const members = membersQuery.currentData;
  if (!members) {
    return (
      <Card title="Members">
        <SectionFallback query={membersQuery} contentName="members" />
      </Card>
    );
  }

  function renderRow(member: RoomMemberResponse): ReactElement {
    const removeButton = isCreator && (
      <IconButton
        icon={UserRoundMinusIcon}
        label={`Remove ${member.displayName}`}
        color="onSurfaceMuted"
        onPress={() => setMemberToRemove(member)}
      />
    );
    return (
      <UserRow
        user={member}
        subtitle={member.isActive ? member.homeStoreName : "No longer on the team"}
        trailing={
          member.id === room.createdBy ? <Label text="Owner" tone="primary" /> : removeButton
        }
      />
    );
  }

  return (
    <>
      <Card title={formatCount(members.length, "member")}>
        {isCreator && (
          <MenuRow
            icon={UserRoundPlusIcon}
            title="Add people"
            onPress={() => navigation.navigate("AddRoomMembers", { roomId: room.id })}
          />
        )}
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
          message="They can no longer open this room or its files. Their messages stay."
          acceptLabel="Remove"
          sendMutation={() => removeMember({ roomId: room.id, userId: memberToRemove.id })}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </>
  );
}
