import type { StaticScreenProps } from "@react-navigation/native";
import EyeIcon from "lucide-react-native/icons/eye";

import { IconText } from "../../components/IconText";
import { useGetGroupDetailsQuery } from "../groups/groupSettingsApi";
import { AddPeopleForm } from "../people/AddPeopleForm";
import { useAddGroupMembersMutation } from "./freeGroupsApi";

export function AddGroupMembersScreen({ route }: StaticScreenProps<{ groupId: string }>) {
  const { groupId } = route.params;
  const { data: group } = useGetGroupDetailsQuery({ groupId });
  const [addMembers] = useAddGroupMembersMutation();

  return (
    <AddPeopleForm
      targetName={group?.name}
      scope="organization"
      memberIds={group?.members.map((member) => member.id)}
      note={<IconText icon={EyeIcon} text="New members can read earlier posts." />}
      sendMutation={(memberIds) => addMembers({ groupId, memberIds })}
    />
  );
}
