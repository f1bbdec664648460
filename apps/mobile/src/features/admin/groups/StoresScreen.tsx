import { useNavigation } from "@react-navigation/native";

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
      createAction={{ label: "New store", onPress: () => navigation.navigate("NewStore") }}
    />
  );
}
