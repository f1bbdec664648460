import { useNavigation } from "@react-navigation/native";
import { useSelector } from "react-redux";

import type { RoomResponse } from "../../../api/schema";
import { Card } from "../../../components/Card";
import { SectionFallback } from "../../../components/SectionFallback";
import { formatCount } from "../../../lib/text";
import { selectCurrentUserId } from "../../auth/authSlice";
import { MembersCard } from "../../people/MembersCard";
import { useListRoomMembersQuery, useRemoveRoomMemberMutation } from "../roomsApi";

export function RoomMembersCard({ room }: { room: RoomResponse }) {
  const navigation = useNavigation();
  const isCreator = useSelector(selectCurrentUserId) === room.createdBy;
  const membersQuery = useListRoomMembersQuery(room.id);
  const [removeMember] = useRemoveRoomMemberMutation();
  const members = membersQuery.currentData;

  if (!members) {
    return (
      <Card title="Members">
        <SectionFallback query={membersQuery} contentName="members" />
      </Card>
    );
  }

  return (
    <MembersCard
      title={formatCount(members.length, "member")}
      members={members}
      ownerId={room.createdBy}
      describeMember={(member) =>
        member.isActive ? member.homeStoreName : "No longer on the team"
      }
      canAddMembers={isCreator}
      canRemoveMembers={isCreator}
      removalMessage="They can no longer open this room or its files. Their messages stay."
      onAdd={() => navigation.navigate("AddRoomMembers", { roomId: room.id })}
      removeMember={(userId) => removeMember({ roomId: room.id, userId })}
    />
  );
}
