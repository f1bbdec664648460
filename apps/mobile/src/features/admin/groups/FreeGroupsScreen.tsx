import { useNavigation } from "@react-navigation/native";
import ShapesIcon from "lucide-react-native/icons/shapes";

import { EmptyView } from "../../../components/EmptyView";
import { GroupListScreen } from "./GroupListScreen";

export function FreeGroupsScreen() {
  const navigation = useNavigation();
  const createAction = { label: "New group", onPress: () => navigation.navigate("NewFreeGroup") };

  return (
    <GroupListScreen
      title="Free groups"
      filter={{ type: "free" }}
      emptyView={
        <EmptyView
          icon={ShapesIcon}
          title="No free groups yet"
          message="A free group brings people from any store together, for a project, a course or a club."
          action={createAction}
        />
      }
      onSelect={(group) => navigation.navigate("GroupSettings", { groupId: group.id })}
      createAction={createAction}
    />
  );
}
