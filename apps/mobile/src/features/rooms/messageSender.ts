import { randomUUID } from "expo-crypto";

import type { ApiError } from "../../api/apiError";
import type {
  Mention,
  MessageResponse,
  MessageSummary,
  RoomResponse,
  SendMessageRequest,
} from "../../api/schema";
import type { AppSocket } from "../../api/socket";
import type { AppThunk } from "../../device/appServices";
import {
  composerDraftChanged,
  EMPTY_DRAFT,
  selectComposerDraft,
} from "../mentions/composerDraftsSlice";
import { getMentionedUserIds } from "../mentions/mentionRanges";
import type { Sender } from "../sendQueue/queueItem";
import { itemQueued } from "../sendQueue/sendQueueSlice";
import { receiveEntry } from "./roomCache";
import { getRoomTitle } from "./roomTexts";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

declare global {
  interface QueuePayloads {
    message: { mentions: Mention[]; replyTo: MessageSummary | null };
  }
}

/**
 * Moves the draft of `room` into the queue. A message carries one file, so the text goes with the
 * first file, and each further file is its own message. A double tap finds the draft empty.
 */
export function queueMessages(room: RoomResponse): AppThunk {
  return (dispatch, getState) => {
    const { text, mentions, files, replyTo } = selectComposerDraft(getState(), room.id);
    if (!text.trim() && files.length === 0) return;

    const fields = {
      kind: "message",
      targetId: room.id,
      label: `Message to ${getRoomTitle(room)}`,
    } as const;
    dispatch(
      itemQueued({
        ...fields,
        id: randomUUID(),
        text: text.trim(),
        files: files.slice(0, 1),
        payload: { mentions, replyTo },
      }),
    );
    for (const file of files.slice(1)) {
      const payload = { mentions: [], replyTo: null };
      dispatch(itemQueued({ ...fields, id: randomUUID(), text: "", files: [file], payload }));
    }
    dispatch(composerDraftChanged({ ...EMPTY_DRAFT, targetId: room.id }));
  };
}

async function emitMessage(
  socket: AppSocket,
  request: SendMessageRequest,
): Promise<MessageResponse> {
  const acknowledgement = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck("message:send", request)
    .catch((error: unknown) => {
      // After a change of network the heartbeat needs longer than three attempts to fail.
      if (socket.connected) socket.disconnect().connect();
      throw error;
    });
  if (acknowledgement.ok) return acknowledgement.message;
  throw { ...acknowledgement.error, status: acknowledgement.status } satisfies ApiError;
}

export const messageSender: Sender<"message"> = {
  kind: "message",
  maxFailureCount: 3,
  send:
    ({ id, targetId, text, attachmentIds, payload: { mentions, replyTo } }) =>
    async (dispatch, _getState, { apiClient }) => {
      const message = await emitMessage(apiClient.socket, {
        clientId: id,
        roomId: targetId,
        text,
        attachmentId: attachmentIds[0],
        replyToId: replyTo?.id,
        mentionedUserIds: getMentionedUserIds({ text, mentions }),
      });
      dispatch(receiveEntry(message));
    },
};
