import { useNavigation } from "@react-navigation/native";
import HandshakeIcon from "lucide-react-native/icons/handshake";
import HourglassIcon from "lucide-react-native/icons/hourglass";

import type { HelpMembership } from "../../api/schema";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { RowChevron } from "../../components/RowChevron";
import { formatDay } from "../../lib/dates";

interface OwnHelpMembershipRowProps {
  membership: HelpMembership;
  onOpen?: () => void;
}

export function OwnHelpMembershipRow({ membership, onOpen }: OwnHelpMembershipRowProps) {
  const navigation = useNavigation();
  const isPending = membership.state === "pending";

  function openMembership(): void {
    onOpen?.();
    navigation.navigate("HelpMembership", { membershipId: membership.id });
  }

  return (
    <ListRow
      title={membership.groupName}
      subtitle={isPending ? "Waiting for approval" : `Until ${formatDay(membership.expiresAt)}`}
      leading={
        <IconTile
          icon={isPending ? HourglassIcon : HandshakeIcon}
          tone={isPending ? "slate" : "orange"}
          size={42}
        />
      }
      trailing={<RowChevron />}
      onPress={openMembership}
    />
  );
}
