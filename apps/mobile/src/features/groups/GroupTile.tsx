import type { LucideIcon } from "lucide-react-native";
import BuildingIcon from "lucide-react-native/icons/building";
import HandshakeIcon from "lucide-react-native/icons/handshake";
import StoreIcon from "lucide-react-native/icons/store";
import UsersRoundIcon from "lucide-react-native/icons/users-round";

import type { GroupType, JoinedGroup } from "../../api/schema";
import { IconTile } from "../../components/IconTile";
import { pickAccent } from "../../theme/pickAccent";

export const GROUP_ICONS: Record<GroupType, LucideIcon> = {
  store: StoreIcon,
  free: UsersRoundIcon,
  hq: BuildingIcon,
};

export function GroupTile({ group, size }: { group: JoinedGroup; size: number }) {
  if (group.membershipKind === "help") {
    return <IconTile icon={HandshakeIcon} tone="orange" size={size} />;
  }
  const tone = group.type === "free" ? pickAccent(group.name) : "green";
  return <IconTile icon={GROUP_ICONS[group.type]} tone={tone} size={size} />;
}
