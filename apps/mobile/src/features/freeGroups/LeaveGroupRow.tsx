import LogOutIcon from "lucide-react-native/icons/log-out";

import type { GroupDetails } from "../../api/schema";
import { PromptRow } from "../../components/PromptRow";
import { useStackNavigation } from "../../components/useStackNavigation";
import { useRemoveGroupMemberMutation } from "./freeGroupsApi";

export function LeaveGroupRow({ group, userId }: { group: GroupDetails; userId: string }) {
  const navigation = useStackNavigation();
  const [removeMember] = useRemoveGroupMemberMutation();

  return (
    <PromptRow
      icon={LogOutIcon}
      title="Leave group"
      prompt={{
        tone: "error",
        title: `Leave ${group.name}?`,
        message: `You can no longer read its posts. ${describeConsequence(group, userId)}`,
        acceptLabel: "Leave",
        sendMutation: () => removeMember({ groupId: group.id, userId }),
        onSuccess: () => navigation.popToTop(),
      }}
    />
  );
}

function describeConsequence(group: GroupDetails, userId: string): string {
  if (group.memberCount === 1) return "You're the last member, so the group is archived.";
  if (group.ownerId === userId) return "The longest-standing member takes over from you.";
  return "Its owner can add you again.";
}
