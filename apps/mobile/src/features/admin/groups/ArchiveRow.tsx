import { useNavigation } from "@react-navigation/native";
import ArchiveIcon from "lucide-react-native/icons/archive";

import type { GroupDetails } from "../../../api/schema";
import { PromptRow } from "../../../components/PromptRow";
import { formatCount } from "../../../lib/text";
import { useSetGroupArchivedMutation } from "../../groups/groupSettingsApi";

export function ArchiveRow({ group }: { group: GroupDetails }) {
  const navigation = useNavigation();
  const [setArchived] = useSetGroupArchivedMutation();
  return (
    <PromptRow
      icon={ArchiveIcon}
      title={group.type === "store" ? "Archive store" : "Archive group"}
      prompt={{
        tone: "error",
        title: `Archive ${group.name}?`,
        message: `It disappears for its ${formatCount(group.memberCount, "member")}, and nobody can post in it. Nothing is deleted, and headquarters can restore it.`,
        acceptLabel: "Archive",
        sendMutation: () => setArchived({ groupId: group.id, archived: true }),
        onSuccess: navigation.goBack,
      }}
    />
  );
}
