import { useIsFocused } from "@react-navigation/native";
import { isAfter } from "date-fns/isAfter";
import { useEffect, useState } from "react";
import { useSelector } from "react-redux";

import type { PostResponse } from "../../api/schema";
import { useIsAppActive } from "../../lib/useIsAppActive";
import { selectIsOnline } from "../connectivity/connectivitySlice";
import { useGroupCounts } from "../groups/useGroupCounts";
import { useMarkFeedReadMutation } from "./unreadApi";

/**
 * Marks the feed as read up to `newestPost` while it is on screen. Returns the marker as it was
 * when the user opened the app or switched to the group, so that new posts stay marked as new.
 */
export function useFeedReadMarker(groupId: string, newestPost?: PostResponse): string | undefined {
  const isAppActive = useIsAppActive();
  const isFocused = useIsFocused();
  const isOnline = useSelector(selectIsOnline);
  const readUntil = useGroupCounts(groupId)?.readUntil;
  const [markFeedRead] = useMarkFeedReadMutation();

  const isUnread = newestPost && readUntil && isAfter(newestPost.createdAt, readUntil);
  const postId = isUnread && isAppActive && isFocused && isOnline ? newestPost.id : undefined;
  useEffect(() => {
    if (postId) void markFeedRead({ postId });
  }, [postId, markFeedRead]);

  const [initialMarker, setInitialMarker] = useState<string>();
  const expectedMarker = isAppActive ? (initialMarker ?? readUntil) : undefined;
  if (initialMarker !== expectedMarker) setInitialMarker(expectedMarker);
  return initialMarker;
}
