import { CountBadge } from "../../components/CountBadge";
import { useTotalUnconfirmedCount } from "../groups/useGroupCounts";

export function HomeTabBadge() {
  return <CountBadge count={useTotalUnconfirmedCount()} tone="warningSolid" />;
}
