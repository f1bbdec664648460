import { CountBadge } from "../../components/CountBadge";
import { useGetUnreadNoticeCountQuery } from "./noticesApi";

export function NoticesTabBadge() {
  return <CountBadge count={useGetUnreadNoticeCountQuery().data ?? 0} />;
}
