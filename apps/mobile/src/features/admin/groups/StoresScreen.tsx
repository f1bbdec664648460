import { useNavigation } from "@react-navigation/native";
import PlusIcon from "lucide-react-native/icons/plus";

import { FloatingButton } from "../../../components/FloatingButton";
import { GroupListScreen } from "./GroupListScreen";
import { NoStoresView } from "./NoStoresView";

export function StoresScreen() {
  const navigation = useNavigation();
  return (
    <GroupListScreen
      title="Stores"
      filter={{ type: "store" }}
      emptyView={<NoStoresView />}
      onSelect={(store) => navigation.navigate("GroupSettings", { groupId: store.id })}
    >
      <FloatingButton
        icon={PlusIcon}
        label="New store"
        showsLabel
        onPress={() => navigation.navigate("NewStore")}
      />
    </GroupListScreen>
  );
}
