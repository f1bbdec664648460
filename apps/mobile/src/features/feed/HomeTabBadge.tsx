import { GroupCountBadge } from "../groups/GroupCountBadge";
import { useAllGroupCounts, useTotalUnconfirmedCount } from "../groups/useGroupCounts";

export function HomeTabBadge() {
  const unconfirmedCount = useTotalUnconfirmedCount();
  const unreadCount = useAllGroupCounts().reduce((total, counts) => total + counts.unreadCount, 0);
  return <GroupCountBadge unconfirmedCount={unconfirmedCount} unreadCount={unreadCount} />;
}
