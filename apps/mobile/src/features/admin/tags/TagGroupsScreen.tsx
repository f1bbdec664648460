import { useNavigation } from "@react-navigation/native";
import TagIcon from "lucide-react-native/icons/tag";

import { EmptyView } from "../../../components/EmptyView";
import { GroupListScreen } from "../groups/GroupListScreen";

export function TagGroupsScreen() {
  const navigation = useNavigation();
  return (
    <GroupListScreen
      title="Tags"
      subtitle="Choose a group"
      filter={{ archived: false }}
      emptyView={
        <EmptyView
          icon={TagIcon}
          tone="slate"
          title="You don't manage any group"
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      }
      onSelect={(group) => navigation.navigate("ManageTags", { groupId: group.id })}
    />
  );
}
