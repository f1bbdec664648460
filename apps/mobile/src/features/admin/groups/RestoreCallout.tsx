import ArchiveRestoreIcon from "lucide-react-native/icons/archive-restore";

import type { GroupResponse } from "../../../api/schema";
import { useSetGroupArchivedMutation } from "../../groups/groupSettingsApi";
import { Callout } from "../Callout";

export function RestoreCallout({ group }: { group: GroupResponse }) {
  const [setArchived, { isLoading }] = useSetGroupArchivedMutation();
  return (
    <Callout
      icon={ArchiveRestoreIcon}
      title={`${group.name} is archived`}
      message="Restoring brings it back for its members, with every post and file."
      action={{
        label: "Restore",
        isLoading,
        onPress: () => setArchived({ groupId: group.id, archived: false }),
      }}
    />
  );
}
