import LogOutIcon from "lucide-react-native/icons/log-out";
import { useSelector } from "react-redux";

import type { RoomResponse } from "../../../api/schema";
import { PromptRow } from "../../../components/PromptRow";
import { useStackNavigation } from "../../../components/useStackNavigation";
import { selectCurrentUserId } from "../../auth/authSlice";
import { useRemoveRoomMemberMutation } from "../roomsApi";

export function LeaveRoomRow({ room }: { room: RoomResponse }) {
  const navigation = useStackNavigation();
  const userId = useSelector(selectCurrentUserId);
  const [removeMember] = useRemoveRoomMemberMutation();
  if (!userId) return null;

  const transfersOwnership = room.createdBy === userId && room.memberIds.length > 1;
  const ownershipNote = transfersOwnership
    ? " The longest-standing member takes over from you."
    : "";
  return (
    <PromptRow
      icon={LogOutIcon}
      title="Leave room"
      prompt={{
        tone: "error",
        title: "Leave this room?",
        message: `You lose its messages and files, even if you're added again.${ownershipNote}`,
        acceptLabel: "Leave",
        sendMutation: () => removeMember({ roomId: room.id, userId }),
        onSuccess: () => navigation.popToTop(),
      }}
    />
  );
}
