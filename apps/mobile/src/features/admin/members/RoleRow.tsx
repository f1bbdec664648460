import { useNavigation } from "@react-navigation/native";
import ShieldCheckIcon from "lucide-react-native/icons/shield-check";
import { useState } from "react";

import type { MemberAccount, Role } from "../../../api/schema";
import { ListRow } from "../../../components/ListRow";
import { MenuRow } from "../../../components/MenuRow";
import { MutationPrompt } from "../../../components/MutationPrompt";
import { RoundCheck } from "../../../components/RoundCheck";
import { Sheet } from "../../../components/Sheet";
import { getFirstName } from "../../../lib/text";
import { ROLE_NAMES } from "../../users/userTexts";
import { ROLES, ROLE_DESCRIPTIONS } from "../roles";
import { useUpdateMemberMutation } from "./membersApi";

export function RoleRow({ member }: { member: MemberAccount }) {
  const navigation = useNavigation();
  const [updateMember] = useUpdateMemberMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [newRole, setNewRole] = useState<Role | null>(null);
  const firstName = getFirstName(member.displayName);

  function selectRole(role: Role): void {
    setIsSheetOpen(false);
    if (role === member.role) return;
    // Someone who leaves headquarters needs a home store.
    if (member.role === "hq_admin")
      navigation.navigate("TransferMember", { userId: member.id, role });
    else setNewRole(role);
  }

  return (
    <>
      <MenuRow
        icon={ShieldCheckIcon}
        title="Role"
        value={ROLE_NAMES[member.role]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Role" onClose={() => setIsSheetOpen(false)}>
          {ROLES.map((role) => (
            <ListRow
              key={role}
              title={ROLE_NAMES[role]}
              subtitle={ROLE_DESCRIPTIONS[role]}
              role="radio"
              aria-checked={role === member.role}
              trailing={<RoundCheck isChecked={role === member.role} />}
              onPress={() => selectRole(role)}
            />
          ))}
        </Sheet>
      )}
      {newRole && (
        <MutationPrompt
          icon={ShieldCheckIcon}
          title={`Change ${firstName}'s role to ${ROLE_NAMES[newRole]}?`}
          message={`From now on, ${firstName} ${ROLE_DESCRIPTIONS[newRole].toLowerCase()}`}
          acceptLabel="Change role"
          sendMutation={() => updateMember({ userId: member.id, role: newRole })}
          onClose={() => setNewRole(null)}
        />
      )}
    </>
  );
}
