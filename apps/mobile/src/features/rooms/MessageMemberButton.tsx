import MessageIcon from "lucide-react-native/icons/message-circle";
import { useSelector } from "react-redux";

import type { UserSummary } from "../../api/schema";
import { TileButton } from "../../components/TileButton";
import { selectCurrentUserId } from "../auth/authSlice";
import { useDirectRoom } from "./useDirectRoom";

export function MessageMemberButton({ member }: { member: UserSummary }) {
  const { openDirectRoom, isOpening } = useDirectRoom();
  if (useSelector(selectCurrentUserId) === member.id) return null;

  return (
    <TileButton
      icon={MessageIcon}
      label={`Message ${member.displayName}`}
      disabled={isOpening}
      onPress={() => openDirectRoom(member.id)}
    />
  );
}
