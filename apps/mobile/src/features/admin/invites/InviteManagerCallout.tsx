import { useNavigation } from "@react-navigation/native";
import UserRoundPlusIcon from "lucide-react-native/icons/user-round-plus";

import type { GroupResponse } from "../../../api/schema";
import { Callout } from "../Callout";

export function InviteManagerCallout({ store: { id, name } }: { store: GroupResponse }) {
  const navigation = useNavigation();
  return (
    <Callout
      icon={UserRoundPlusIcon}
      title={`${name} needs a manager`}
      message="Send them an invite code. They can then invite the rest of the team."
      action={{
        label: "Invite its manager",
        onPress: () => navigation.navigate("NewInvite", { store: { id, name }, role: "manager" }),
      }}
    />
  );
}
