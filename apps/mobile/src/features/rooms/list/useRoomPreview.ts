import { useSelector } from "react-redux";

import type { RoomResponse } from "../../../api/schema";
import { getFirstName } from "../../../lib/text";
import { selectCurrentUserId } from "../../auth/authSlice";
import { selectComposerDraft } from "../../mentions/composerDraftsSlice";
import type { QueueItem } from "../../sendQueue/queueItem";
import { useQueueItems } from "../../sendQueue/useQueueItems";
import { describeSystemLine, getDirectPartner, summarizeContent } from "../roomTexts";

interface RoomPreview {
  /** A prefix for text that the other members have not received. */
  warning?: string;
  text: string;
}

/** The second line of a room's row. What the user has not sent comes before the last message. */
export function useRoomPreview(room: RoomResponse): RoomPreview {
  const currentUserId = useSelector(selectCurrentUserId);
  const draft = useSelector((state: RootState) => selectComposerDraft(state, room.id));
  const hasDraft = draft.text.trim() !== "" || draft.files.length > 0;
  const queuedItems = useQueueItems("message", room.id);
  const failedItem = queuedItems.findLast((item) => item.status === "failed");
  const lastItem = queuedItems.at(-1);

  if (failedItem) return { warning: "Not sent: ", text: summarizeUnsentContent(failedItem) };
  if (hasDraft) return { warning: "Draft: ", text: summarizeUnsentContent(draft) };
  if (lastItem) return { text: `Sending: ${summarizeUnsentContent(lastItem)}` };
  return { text: describeLastMessage(room, currentUserId) };
}

function summarizeUnsentContent({ text, files }: Pick<QueueItem, "text" | "files">): string {
  return summarizeContent(text.trim(), files[0] ?? null);
}

function describeLastMessage(room: RoomResponse, currentUserId: string | undefined): string {
  const message = room.lastMessage;
  if (!message) return "No messages yet";
  const systemLine = describeSystemLine(message, currentUserId);
  if (systemLine) return systemLine;

  const content = summarizeContent(message.text, message.attachment);
  if (message.senderId === currentUserId) return `You: ${content}`;
  if (getDirectPartner(room)) return content;
  return `${getFirstName(message.sender.displayName)}: ${content}`;
}
