import { randomUUID } from "expo-crypto";

import { prependItem } from "../../api/pagination";
import type { Mention, PostResponse } from "../../api/schema";
import type { AppThunk } from "../../device/appServices";
import {
  composerDraftChanged,
  EMPTY_DRAFT,
  selectComposerDraft,
} from "../mentions/composerDraftsSlice";
import { getMentionedUserIds } from "../mentions/mentionRanges";
import type { Sender } from "../sendQueue/queueItem";
import { itemQueued } from "../sendQueue/sendQueueSlice";
import { commentsApi } from "./commentsApi";

declare global {
  interface QueuePayloads {
    comment: { mentions: Mention[] };
  }
}

/** Moves the draft for `post` into the queue. A double tap finds the draft empty. */
export function queueComment(post: PostResponse): AppThunk {
  return (dispatch, getState) => {
    const { text, mentions } = selectComposerDraft(getState(), post.id);
    if (!text) return;

    dispatch(
      itemQueued({
        id: randomUUID(),
        kind: "comment",
        targetId: post.id,
        label: `Comment on “${post.title}”`,
        text: text.trim(),
        payload: { mentions },
      }),
    );
    dispatch(composerDraftChanged({ ...EMPTY_DRAFT, targetId: post.id }));
  };
}

export const commentSender: Sender<"comment"> = {
  kind: "comment",
  send:
    ({ id: clientId, targetId: postId, text, payload: { mentions } }) =>
    async (dispatch) => {
      const mentionedUserIds = getMentionedUserIds({ text, mentions });
      const request = { postId, clientId, text, mentionedUserIds };
      const comment = await dispatch(
        commentsApi.endpoints.createComment.initiate(request, { track: false }),
      ).unwrap();

      // Replaces the queued row at once, without waiting for the list's refetch.
      dispatch(
        commentsApi.util.updateQueryData("listComments", { postId }, ({ pages }) =>
          prependItem(pages, comment),
        ),
      );
    },
};
