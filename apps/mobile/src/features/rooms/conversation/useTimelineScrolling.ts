import { type RefObject, useRef, useState } from "react";
import type { FlatList, FlatListProps } from "react-native";

import type { TimelineItem } from "./timeline";

const MIN_INITIAL_ROW_COUNT = 20;
const JUMP_BUTTON_OFFSET = 300;
// Near the latest message the list follows new ones; further up it holds its position.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

/** Opens the inverted list of `items` at its unread divider, and tracks its distance from the end. */
export function useTimelineScrolling(listRef: RefObject<FlatList | null>, items: TimelineItem[]) {
  const [isFarFromLatest, setIsFarFromLatest] = useState(false);
  const [unreadIndex] = useState(() => items.findIndex((item) => item.type === "unread"));
  const isPositioned = useRef(unreadIndex === -1);

  function scrollToUnread(): void {
    if (isPositioned.current) return;
    isPositioned.current = true;
    // The rows report their layout after the list reports its size.
    requestAnimationFrame(() =>
      listRef.current?.scrollToIndex({ index: unreadIndex, viewPosition: 1, animated: false }),
    );
  }

  const listProps = {
    initialNumToRender: Math.max(MIN_INITIAL_ROW_COUNT, unreadIndex + 1),
    maintainVisibleContentPosition: SCROLL_ANCHORING,
    onContentSizeChange: scrollToUnread,
    onScroll: (event) => setIsFarFromLatest(event.nativeEvent.contentOffset.y > JUMP_BUTTON_OFFSET),
    onScrollToIndexFailed: ({ index, averageItemLength }) =>
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false }),
  } satisfies Partial<FlatListProps<TimelineItem>>;

  return {
    listProps,
    isFarFromLatest,
    scrollToLatest: () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
  };
}
