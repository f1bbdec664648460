import { useNavigation } from "@react-navigation/native";

import type { GroupDetails } from "../../api/schema";
import { MembersCard } from "../people/MembersCard";
import { useRemoveGroupMemberMutation } from "./freeGroupsApi";

export function FreeGroupMembersCard({ group }: { group: GroupDetails }) {
  const navigation = useNavigation();
  const [removeMember] = useRemoveGroupMemberMutation();

  return (
    <MembersCard
      title="Members"
      members={group.members}
      ownerId={group.ownerId}
      describeMember={(member) => member.homeStoreName}
      canAddMembers={group.permissions.canAddMembers && !group.archived}
      canRemoveMembers={group.permissions.canRemoveMembers && !group.archived}
      removalMessage={`They can no longer open ${group.name}. Their posts stay.`}
      onAdd={() => navigation.navigate("AddGroupMembers", { groupId: group.id })}
      removeMember={(userId) => removeMember({ groupId: group.id, userId })}
    />
  );
}
