import UserRoundCheckIcon from "lucide-react-native/icons/user-round-check";
import UserRoundXIcon from "lucide-react-native/icons/user-round-x";

import type { MemberAccount } from "../../../api/schema";
import { PromptRow } from "../../../components/PromptRow";
import { useDeactivateMemberMutation, useReactivateMemberMutation } from "./membersApi";

export function DeactivateRow({ member }: { member: MemberAccount }) {
  const [deactivateMember] = useDeactivateMemberMutation();
  return (
    <PromptRow
      icon={UserRoundXIcon}
      title="Deactivate account"
      prompt={{
        tone: "error",
        title: `Deactivate ${member.displayName}?`,
        message:
          "They're signed out at once and leave every group. Invite codes that they made stop working. Their name stays on their posts.",
        acceptLabel: "Deactivate",
        sendMutation: () => deactivateMember({ userId: member.id }),
      }}
    />
  );
}

export function ReactivateRow({ member }: { member: MemberAccount }) {
  const [reactivateMember] = useReactivateMemberMutation();
  return (
    <PromptRow
      icon={UserRoundCheckIcon}
      title="Reactivate account"
      prompt={{
        title: `Reactivate ${member.displayName}?`,
        message: `They can sign in with their e-mail address again, and are back in ${member.homeStoreName}.`,
        acceptLabel: "Reactivate",
        sendMutation: () => reactivateMember({ userId: member.id }),
      }}
    />
  );
}
