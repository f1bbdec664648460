import { useNavigation } from "@react-navigation/native";
import MegaphoneIcon from "lucide-react-native/icons/megaphone";

import { useOpenBroadcastText } from "../broadcasts/useOpenBroadcastText";
import { ShortcutCard } from "./ShortcutCard";

export function BroadcastsCard() {
  const navigation = useNavigation();
  return (
    <ShortcutCard
      icon={MegaphoneIcon}
      title="Broadcasts"
      detail={useOpenBroadcastText() ?? "Reports"}
      onPress={() => navigation.navigate("Broadcasts")}
    />
  );
}
