import UsersRoundIcon from "lucide-react-native/icons/users-round";

import type { RoomResponse } from "../../api/schema";
import { IconTile } from "../../components/IconTile";
import { pickAccent } from "../../theme/pickAccent";
import { UserAvatar } from "../users/UserAvatar";
import { getDirectPartner } from "./roomTexts";

export function RoomTile({ room, size }: { room: RoomResponse; size: number }) {
  const partner = getDirectPartner(room);
  if (partner) return <UserAvatar user={partner} size={size} />;
  return <IconTile icon={UsersRoundIcon} tone={pickAccent(room.name ?? room.id)} size={size} />;
}
