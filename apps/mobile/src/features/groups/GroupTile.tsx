import type { LucideIcon } from "lucide-react-native";
import ArchiveIcon from "lucide-react-native/icons/archive";
import BuildingIcon from "lucide-react-native/icons/building";
import HandshakeIcon from "lucide-react-native/icons/handshake";
import StoreIcon from "lucide-react-native/icons/store";
import UsersRoundIcon from "lucide-react-native/icons/users-round";

import type { GroupResponse, GroupType, JoinedGroup } from "../../api/schema";
import { IconTile } from "../../components/IconTile";
import { pickAccent } from "../../theme/pickAccent";

export const GROUP_ICONS: Record<GroupType, LucideIcon> = {
  store: StoreIcon,
  free: UsersRoundIcon,
  hq: BuildingIcon,
};

interface GroupTileProps {
  group: GroupResponse & Partial<JoinedGroup>;
  size: number;
}

export function GroupTile({ group, size }: GroupTileProps) {
  if (group.archived) return <IconTile icon={ArchiveIcon} tone="slate" size={size} />;
  if (group.membershipKind === "help") {
    return <IconTile icon={HandshakeIcon} tone="orange" size={size} />;
  }
  const tone = group.type === "free" ? pickAccent(group.name) : "green";
  return <IconTile icon={GROUP_ICONS[group.type]} tone={tone} size={size} />;
}
