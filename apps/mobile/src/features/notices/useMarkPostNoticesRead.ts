import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useSelector } from "react-redux";

import { useIsAppActive } from "../../lib/useIsAppActive";
import { selectIsOnline } from "../connectivity/connectivitySlice";
import { useGetUnreadNoticeCountQuery, useMarkPostNoticesReadMutation } from "./noticesApi";

/** Marks the notices of `postId` as read while its screen is visible, also those that arrive. */
export function useMarkPostNoticesRead(postId: string): void {
  const isAppActive = useIsAppActive();
  const isVisible = useIsFocused() && isAppActive;
  const isOnline = useSelector(selectIsOnline);
  const { data: unreadCount = 0 } = useGetUnreadNoticeCountQuery();
  const [markPostNoticesRead] = useMarkPostNoticesReadMutation();

  useEffect(() => {
    if (isVisible && isOnline && unreadCount > 0) void markPostNoticesRead({ postId });
  }, [isVisible, isOnline, unreadCount, markPostNoticesRead, postId]);
}
