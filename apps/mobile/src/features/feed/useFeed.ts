import { useState } from "react";

import { usePageItems } from "../../api/pagination";
import type { PostResponse } from "../../api/schema";
import type { ListQuery } from "../../components/QueryList";
import { useListGroupCountsQuery } from "../groups/groupsApi";
import { useGroupCounts } from "../groups/useGroupCounts";
import { useUnconfirmedPosts } from "../posts/localConfirmations";
import { useListPostsInfiniteQuery } from "../posts/postsApi";
import type { QueueItem } from "../sendQueue/queueItem";
import { useQueueItems } from "../sendQueue/useQueueItems";

const COLLAPSED_PIN_COUNT = 3;

export type FeedItem =
  | { type: "pinnedPost" | "post"; id: string; post: PostResponse }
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
  const queuedPosts = useQueueItems("post", groupId);
  const unconfirmedCount = useGroupCounts(groupId)?.unconfirmedCount ?? 0;
  const [isExpanded, setIsExpanded] = useState(false);

  const shownPinnedPosts = isExpanded ? pinnedPosts : pinnedPosts.slice(0, COLLAPSED_PIN_COUNT);
  const pinnedCount = pinnedQuery.hasNextPage ? unconfirmedCount : pinnedPosts.length;
  const isReady = posts && !pinnedQuery.isLoading;

  return {
    query: {
      ...postsQuery,
      refetch: () =>
        Promise.all([postsQuery.refetch(), pinnedQuery.refetch(), countsQuery.refetch()]),
    },
    items: isReady ? buildFeedItems(posts, queuedPosts, shownPinnedPosts, pinnedCount) : undefined,
    showMorePinnedPosts: () => (isExpanded ? pinnedQuery.fetchNextPage() : setIsExpanded(true)),
  };
}

function buildFeedItems(
  posts: PostResponse[],
  queuedPosts: QueueItem<"post">[],
  shownPinnedPosts: PostResponse[],
  pinnedCount: number,
): FeedItem[] {
  const items = shownPinnedPosts.map((post): FeedItem => ({
    type: "pinnedPost",
    id: post.id,
    post,
  }));
  const shownPinnedIds = new Set(shownPinnedPosts.map((post) => post.id));

  const hiddenCount = pinnedCount - shownPinnedPosts.length;
  if (hiddenCount > 0) {
    items.push({ type: "hiddenPinnedPosts", id: "hiddenPinnedPosts", count: hiddenCount });
  }
  for (const queueItem of [...queuedPosts].reverse()) {
    // After a lost response, the server lists a post that is still queued.
    const isListed = posts.some((post) => post.clientId === queueItem.id);
    if (!isListed) items.push({ type: "queuedPost", id: queueItem.id, queueItem });
  }
  for (const post of posts) {
    if (!shownPinnedIds.has(post.id)) items.push({ type: "post", id: post.id, post });
  }
  return items;
}
