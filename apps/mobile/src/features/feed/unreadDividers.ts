import { isAfter } from "date-fns/isAfter";
import { isToday } from "date-fns/isToday";

import type { PostResponse } from "../../api/schema";
import { formatDay, formatTime } from "../../lib/dates";
import type { ColorName } from "../../theme/tokens";

export type DividedPostItem =
  | { type: "post"; id: string; post: PostResponse }
  | { type: "divider"; id: string; text: string; color: ColorName };

/** Returns a row for each of `posts`, with dividers around those that follow `readUntil`. */
export function addUnreadDividers(
  posts: PostResponse[],
  readUntil: string | undefined,
  currentUserId: string | null | undefined,
): DividedPostItem[] {
  const items = posts.map((post): DividedPostItem => ({ type: "post", id: post.id, post }));
  if (!readUntil) return items;

  const oldestUnreadIndex = posts.findLastIndex(
    (post) =>
      isAfter(post.createdAt, readUntil) && post.authorId !== currentUserId && !post.deleted,
  );
  if (oldestUnreadIndex === -1) return items;

  if (oldestUnreadIndex < posts.length - 1) items.splice(oldestUnreadIndex + 1, 0, EARLIER_DIVIDER);
  const text = `New since ${isToday(readUntil) ? formatTime(readUntil) : formatDay(readUntil)}`;
  return [{ type: "divider", id: "new", text, color: "primary" }, ...items];
}

const EARLIER_DIVIDER: DividedPostItem = {
  type: "divider",
  id: "earlier",
  text: "Earlier",
  color: "onSurfaceMuted",
};
