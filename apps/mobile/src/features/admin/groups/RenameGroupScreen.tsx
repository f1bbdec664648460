import { type StaticScreenProps, useNavigation } from "@react-navigation/native";

import { useRenameGroupMutation } from "../../groups/groupSettingsApi";
import { GroupNameForm } from "./GroupNameForm";

export function RenameGroupScreen({ route }: StaticScreenProps<{ groupId: string; name: string }>) {
  const navigation = useNavigation();
  const [renameGroup] = useRenameGroupMutation();
  return (
    <GroupNameForm
      title="Rename"
      label="Name"
      hint="Every member sees the new name."
      submitLabel="Save"
      initialName={route.params.name}
      saveName={(name) => renameGroup({ groupId: route.params.groupId, name })}
      onSuccess={() => navigation.goBack()}
    />
  );
}
