import { useNavigation } from "@react-navigation/native";
import PlusIcon from "lucide-react-native/icons/plus";
import ShapesIcon from "lucide-react-native/icons/shapes";

import { EmptyView } from "../../../components/EmptyView";
import { FloatingButton } from "../../../components/FloatingButton";
import { GroupListScreen } from "./GroupListScreen";

export function FreeGroupsScreen() {
  const navigation = useNavigation();
  return (
    <GroupListScreen
      title="Free groups"
      filter={{ type: "free" }}
      emptyView={
        <EmptyView
          icon={ShapesIcon}
          title="No free groups yet"
          message="A free group brings people from any store together, for a project, a course or a club."
        />
      }
      onSelect={(group) => navigation.navigate("GroupSettings", { groupId: group.id })}
    >
      <FloatingButton
        icon={PlusIcon}
        label="New group"
        showsLabel
        onPress={() => navigation.navigate("NewFreeGroup")}
      />
    </GroupListScreen>
  );
}
