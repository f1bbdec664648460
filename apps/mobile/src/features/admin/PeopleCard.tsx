import { useNavigation } from "@react-navigation/native";
import HandshakeIcon from "lucide-react-native/icons/handshake";
import TicketIcon from "lucide-react-native/icons/ticket";
import UsersRoundIcon from "lucide-react-native/icons/users-round";

import type { AdminOverview, CurrentUser } from "../../api/schema";
import { Card } from "../../components/Card";
import { MenuRow } from "../../components/MenuRow";
import { formatNumber } from "../../lib/text";

export function PeopleCard({ overview, user }: { overview: AdminOverview; user: CurrentUser }) {
  const navigation = useNavigation();
  return (
    <Card title="People">
      <MenuRow
        icon={UsersRoundIcon}
        title={user.role === "hq_admin" ? "Members and roles" : "Members"}
        value={formatNumber(overview.memberCount)}
        onPress={() => navigation.navigate("Members", {})}
      />
      <MenuRow
        icon={TicketIcon}
        title="Invite codes"
        value={`${formatNumber(overview.inviteCount)} active`}
        onPress={() => navigation.navigate("Invites")}
      />
      <MenuRow
        icon={HandshakeIcon}
        title="Help approvals"
        badgeCount={overview.helpRequestCount}
        onPress={() => navigation.navigate("HelpApprovals")}
      />
    </Card>
  );
}
