import { useStackNavigation } from "../../../components/useStackNavigation";
import { useCreateGroupMutation } from "../../groups/groupSettingsApi";
import { GroupNameForm } from "./GroupNameForm";

export function NewStoreScreen() {
  const navigation = useStackNavigation();
  const [createGroup] = useCreateGroupMutation();
  return (
    <GroupNameForm
      title="New store"
      label="Store name"
      hint="Use the name that your staff know it by. Next, you invite its manager."
      submitLabel="Create store"
      saveName={(name) => createGroup({ type: "store", name })}
      onSuccess={(store) => navigation.replace("GroupSettings", { groupId: store.id })}
    />
  );
}
