import type { PostResponse } from "../../api/schema";
import type { AppThunk } from "../../device/appServices";
import { groupsApi } from "../groups/groupsApi";
import { confirmationAcknowledged } from "../posts/recentConfirmationsSlice";
import type { NewQueueItem, Sender } from "../sendQueue/queueItem";
import { itemEdited, itemQueued, selectQueueItem } from "../sendQueue/sendQueueSlice";
import { confirmationsApi } from "./confirmationsApi";

declare global {
  interface QueuePayloads {
    confirmation: { groupId: string; postVersion: number };
  }
}

/** Queues a confirmation of the version of `post` on screen, or replaces one that failed. */
export function queueConfirmation(post: PostResponse): AppThunk {
  return (dispatch, getState) => {
    const item: NewQueueItem<"confirmation"> = {
      id: `confirmation:${post.id}`,
      kind: "confirmation",
      targetId: post.id,
      label: "Your confirmation",
      text: post.title,
      payload: { groupId: post.groupId, postVersion: post.version },
    };
    const isQueued = selectQueueItem(getState(), item.id) !== undefined;
    dispatch(isQueued ? itemEdited(item) : itemQueued(item));
  };
}

export const confirmationSender: Sender<"confirmation"> = {
  kind: "confirmation",
  send:
    ({ targetId: postId, createdAt, payload: { groupId, postVersion } }) =>
    async (dispatch) => {
      const post = await dispatch(
        confirmationsApi.endpoints.confirmPost.initiate({ postId, postVersion }, { track: false }),
      ).unwrap();

      dispatch(confirmationAcknowledged({ postId, confirmedAt: post.confirmedAt ?? createdAt }));
      dispatch(
        groupsApi.util.updateQueryData("listGroupCounts", undefined, (allCounts) => {
          const counts = allCounts.find((counts) => counts.groupId === groupId);
          if (counts?.unconfirmedCount) counts.unconfirmedCount -= 1;
        }),
      );
    },
};
