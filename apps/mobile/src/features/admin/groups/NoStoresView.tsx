import { useNavigation } from "@react-navigation/native";
import StoreIcon from "lucide-react-native/icons/store";

import { EmptyView } from "../../../components/EmptyView";

export function NoStoresView() {
  const navigation = useNavigation();
  return (
    <EmptyView
      icon={StoreIcon}
      title="No stores yet"
      message="Each store has its own feed, team and managers."
      action={{ label: "Create a store", onPress: () => navigation.navigate("NewStore") }}
    />
  );
}
