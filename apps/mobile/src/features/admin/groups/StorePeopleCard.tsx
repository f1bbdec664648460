import { useNavigation } from "@react-navigation/native";
import TicketIcon from "lucide-react-native/icons/ticket";
import UsersRoundIcon from "lucide-react-native/icons/users-round";

import type { GroupResponse } from "../../../api/schema";
import { Card } from "../../../components/Card";
import { MenuRow } from "../../../components/MenuRow";

export function StorePeopleCard({ store: { id, name, archived } }: { store: GroupResponse }) {
  const navigation = useNavigation();
  const params = { store: { id, name } };
  return (
    <Card title="People">
      <MenuRow
        icon={UsersRoundIcon}
        title="Members"
        onPress={() => navigation.navigate("Members", params)}
      />
      {!archived && (
        <MenuRow
          icon={TicketIcon}
          title="Invite people"
          onPress={() => navigation.navigate("NewInvite", params)}
        />
      )}
    </Card>
  );
}
