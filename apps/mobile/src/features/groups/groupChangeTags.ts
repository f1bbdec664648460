import type { CacheTag } from "../../api/baseApi";

/** The cache entries that a change to a group, its members or its tags makes stale. */
export const GROUP_CHANGE_TAGS: CacheTag[] = [
  "Groups",
  "GroupCounts",
  "CurrentUser",
  "Tags",
  "UnconfirmedPosts",
  // The member count is part of every confirmation rate.
  "Post",
  "Confirmations",
];
