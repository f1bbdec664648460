import { View } from "react-native";

import type { GroupCounts } from "../../api/schema";
import { CountBadge } from "../../components/CountBadge";
import { formatCount } from "../../lib/text";

/** The posts to confirm, in amber. With none, the unread posts, in green. */
export function GroupCountBadge({
  unconfirmedCount,
  unreadCount,
}: Pick<GroupCounts, "unconfirmedCount" | "unreadCount">) {
  if (unconfirmedCount > 0) {
    return (
      <View aria-label={`${unconfirmedCount} to confirm`}>
        <CountBadge count={unconfirmedCount} tone="warningSolid" />
      </View>
    );
  }
  if (unreadCount > 0) {
    return (
      <View aria-label={formatCount(unreadCount, "new post")}>
        <CountBadge count={unreadCount} />
      </View>
    );
  }
  return null;
}
