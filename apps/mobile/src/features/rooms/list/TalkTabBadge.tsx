import { CountBadge } from "../../../components/CountBadge";
import { useListRoomsQuery } from "../roomsApi";

/** Counts the unread messages of the rooms that are not muted. */
export function TalkTabBadge() {
  const { data: rooms = [] } = useListRoomsQuery();
  const count = rooms.reduce((total, room) => total + (room.muted ? 0 : room.unreadCount), 0);
  return <CountBadge count={count} />;
}
