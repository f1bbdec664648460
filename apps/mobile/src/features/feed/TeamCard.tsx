import { useNavigation } from "@react-navigation/native";
import UsersRoundIcon from "lucide-react-native/icons/users-round";

import { formatPersonCount } from "../../lib/text";
import { useCurrentGroup } from "../groups/useCurrentGroup";
import { ShortcutCard } from "./ShortcutCard";

export function TeamCard() {
  const navigation = useNavigation();
  const group = useCurrentGroup();
  if (!group) return null;

  return (
    <ShortcutCard
      icon={UsersRoundIcon}
      title="Team"
      detail={formatPersonCount(group.memberCount)}
      onPress={() => navigation.navigate("Team", { groupId: group.id })}
    />
  );
}
