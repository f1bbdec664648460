import { useNavigation } from "@react-navigation/native";
import MegaphoneIcon from "lucide-react-native/icons/megaphone";

import { MenuRow } from "../../components/MenuRow";
import { useOpenBroadcastText } from "./useOpenBroadcastText";

export function BroadcastsMenuRow() {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon={MegaphoneIcon}
      title="Broadcasts"
      value={useOpenBroadcastText()}
      onPress={() => navigation.navigate("Broadcasts")}
    />
  );
}
