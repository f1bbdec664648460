import { createSelector } from "@reduxjs/toolkit";
import { useMemo } from "react";
import { shallowEqual, useSelector } from "react-redux";

import type { PostResponse } from "../../api/schema";
import { selectQueueItems } from "../sendQueue/sendQueueSlice";
import { selectRecentConfirmations } from "./recentConfirmationsSlice";

/** The times of the queued and the recently sent confirmations, by post id. */
const selectConfirmationTimes = createSelector(
  [selectQueueItems, selectRecentConfirmations],
  (items, confirmations): Record<string, string> => ({
    ...Object.fromEntries(
      items
        .filter((item) => item.kind === "confirmation" && item.status !== "failed")
        .map((item) => [item.targetId, item.createdAt]),
    ),
    ...Object.fromEntries(confirmations.map(({ postId, confirmedAt }) => [postId, confirmedAt])),
  }),
);

/** Returns `post` as confirmed if the user has confirmed it on this phone since it was fetched. */
export function useLocallyConfirmedPost<Post extends PostResponse>(post: Post): Post {
  const confirmedAt = useSelector(
    (state: RootState) => post.confirmedAt ?? selectConfirmationTimes(state)[post.id] ?? null,
  );
  return useMemo(() => ({ ...post, confirmedAt }), [post, confirmedAt]);
}

/** Returns `posts` without those that the user has confirmed on this phone. */
export function useUnconfirmedPosts(posts: PostResponse[] | undefined): PostResponse[] | undefined {
  const confirmationTimes = useSelector(selectConfirmationTimes, shallowEqual);
  return useMemo(
    () => posts?.filter((post) => !confirmationTimes[post.id]),
    [posts, confirmationTimes],
  );
}
