import { prependItem } from "../../api/pagination";
import type { CreatePostRequest, Mention } from "../../api/schema";
import { getMentionedUserIds } from "../mentions/mentionRanges";
import type { Sender } from "../sendQueue/queueItem";
import { type BroadcastTarget, getStoreSelection } from "./broadcastTarget";
import { postsApi } from "./postsApi";

declare global {
  interface QueuePayloads {
    /** The item's `id`, `targetId`, `text` and `attachmentIds` supply the other fields. */
    post: Omit<
      CreatePostRequest,
      "clientId" | "groupId" | "body" | "attachmentIds" | "mentionedUserIds"
    > & {
      mentions?: Mention[];
      /** Sends the post to these stores instead of the group `targetId`. */
      broadcastTarget?: BroadcastTarget | null;
    };
  }
}

export const postSender: Sender<"post"> = {
  kind: "post",
  send:
    ({ id: clientId, targetId: groupId, text: body, attachmentIds, payload }) =>
    async (dispatch) => {
      const { mentions = [], broadcastTarget, ...fields } = payload;
      const mentionedUserIds = getMentionedUserIds({ text: body, mentions });
      const request = { ...fields, clientId, body, attachmentIds, mentionedUserIds };
      const { createBroadcast, createPost } = postsApi.endpoints;

      if (broadcastTarget) {
        const broadcast = { ...request, ...getStoreSelection(broadcastTarget) };
        await dispatch(createBroadcast.initiate(broadcast, { track: false })).unwrap();
        return;
      }
      const post = await dispatch(
        createPost.initiate({ ...request, groupId }, { track: false }),
      ).unwrap();

      // Replaces the queued row at once, without waiting for the feed's refetch.
      dispatch(
        postsApi.util.updateQueryData("listPosts", { groupId }, ({ pages }) =>
          prependItem(pages, post),
        ),
      );
    },
};
