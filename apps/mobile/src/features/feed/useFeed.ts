import { useState } from "react";
import { useSelector } from "react-redux";

import { usePageItems } from "../../api/pagination";
import type { PostResponse } from "../../api/schema";
import type { ListQuery } from "../../components/QueryList";
import { selectCurrentUserId } from "../auth/authSlice";
import { useListGroupCountsQuery } from "../groups/groupsApi";
import { useGroupCounts } from "../groups/useGroupCounts";
import { useUnconfirmedPosts } from "../posts/localConfirmations";
import { useListPostsInfiniteQuery } from "../posts/postsApi";
import type { QueueItem } from "../sendQueue/queueItem";
import { useQueueItems } from "../sendQueue/useQueueItems";
import { addUnreadDividers, type DividedPostItem } from "./unreadDividers";
import { useFeedReadMarker } from "./useFeedReadMarker";

const COLLAPSED_PIN_COUNT = 3;

export type FeedItem =
  | DividedPostItem
  | { type: "pinnedPost"; id: string; post: PostResponse }
  | { type: "queuedPost"; id: string; queueItem: QueueItem<"post"> }
  | { type: "hiddenPinnedPosts"; id: string; count: number };

interface Feed {
  query: ListQuery;
  items: FeedItem[] | undefined;
  showMorePinnedPosts: () => void;
}

/** The rows of Home: unconfirmed posts first, however old, then the others, newest first. */
export function useFeed(groupId: string): Feed {
  const postsQuery = useListPostsInfiniteQuery({ groupId });
  const pinnedQuery = useListPostsInfiniteQuery({ groupId, needsConfirmation: true });
  const countsQuery = useListGroupCountsQuery();
  const posts = usePageItems(postsQuery);
  const pinnedPosts = useUnconfirmedPosts(usePageItems(pinnedQuery)) ?? [];
  const queuedPosts = useQueueItems("post", groupId).filter(
    (item) => !item.payload.broadcastTarget,
  );
  const unconfirmedCount = useGroupCounts(groupId)?.unconfirmedCount ?? 0;
  const readUntil = useFeedReadMarker(groupId, posts?.[0]);
  const currentUserId = useSelector(selectCurrentUserId);
  const [isExpanded, setIsExpanded] = useState(false);

  const shownPinnedPosts = isExpanded ? pinnedPosts : pinnedPosts.slice(0, COLLAPSED_PIN_COUNT);
  const pinnedCount = pinnedQuery.hasNextPage ? unconfirmedCount : pinnedPosts.length;
  const shownPinnedIds = new Set(shownPinnedPosts.map((post) => post.id));
  const otherPosts = posts?.filter((post) => !shownPinnedIds.has(post.id));
  const items = otherPosts && [
    ...buildPinnedItems(shownPinnedPosts, pinnedCount),
    ...buildQueuedItems(queuedPosts, otherPosts),
    ...addUnreadDividers(otherPosts, readUntil, currentUserId),
  ];

  async function refetchFeed(): Promise<{ error?: unknown }> {
    const queries = [postsQuery, pinnedQuery, countsQuery];
    const results = await Promise.all(queries.map((query) => query.refetch()));
    return { error: results.find(({ error }) => error)?.error };
  }

  return {
    query: { ...postsQuery, refetch: refetchFeed },
    items: pinnedQuery.isLoading ? undefined : items,
    showMorePinnedPosts: () => (isExpanded ? pinnedQuery.fetchNextPage() : setIsExpanded(true)),
  };
}

function buildPinnedItems(shownPosts: PostResponse[], pinnedCount: number): FeedItem[] {
  const items = shownPosts.map((post): FeedItem => ({ type: "pinnedPost", id: post.id, post }));
  const hiddenCount = pinnedCount - shownPosts.length;
  if (hiddenCount > 0) {
    items.push({ type: "hiddenPinnedPosts", id: "hiddenPinnedPosts", count: hiddenCount });
  }
  return items;
}

function buildQueuedItems(queuedPosts: QueueItem<"post">[], posts: PostResponse[]): FeedItem[] {
  // After a lost response, the server lists a post that is still queued.
  return queuedPosts
    .filter((queueItem) => !posts.some((post) => post.clientId === queueItem.id))
    .map((queueItem): FeedItem => ({ type: "queuedPost", id: queueItem.id, queueItem }))
    .reverse();
}
