import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { isSameDay } from "date-fns/isSameDay";

import type { MessageResponse } from "../../../api/schema";
import type { QueueItem } from "../../sendQueue/queueItem";

const MAX_GROUP_GAP_MINUTES = 5;

export type TimelineItem = { key: string } & (
  | { type: "day"; date: string }
  | { type: "unread" }
  | { type: "system"; message: MessageResponse }
  | { type: "message"; message: MessageResponse; startsGroup: boolean }
  | { type: "readCount"; message: MessageResponse }
  | { type: "queued"; queueItem: QueueItem<"message">; startsGroup: boolean }
);

interface TimelineSource {
  /** Oldest first. */
  messages: MessageResponse[];
  queueItems: QueueItem<"message">[];
  currentUserId: string | undefined;
  /** The sequence number after which messages are new to the user. */
  readSequenceNumber: number;
}

type RowOrigin = Pick<MessageResponse, "sentAt"> & { senderId: string | undefined };

function isGroupStart(row: RowOrigin, previousRow: RowOrigin | undefined): boolean {
  if (!previousRow || previousRow.senderId !== row.senderId) return true;
  return differenceInMinutes(row.sentAt, previousRow.sentAt) >= MAX_GROUP_GAP_MINUTES;
}

/** Lists the rows of a room from top to bottom. Their order never depends on a phone's clock. */
export function buildTimeline(source: TimelineSource): TimelineItem[] {
  const { messages, queueItems, currentUserId, readSequenceNumber } = source;
  const userMessages = messages.filter(({ kind, deleted }) => kind === "user" && !deleted);
  const lastOwnMessage = userMessages.findLast(({ senderId }) => senderId === currentUserId);
  const newMessages = userMessages.filter((message) => message.sequenceNumber > readSequenceNumber);
  const hasOwnNewMessage = newMessages.some(({ senderId }) => senderId === currentUserId);
  const firstUnreadMessage = hasOwnNewMessage ? undefined : newMessages[0];

  const items: TimelineItem[] = [];
  let previousRow: RowOrigin | undefined;

  function addSeparator(item: TimelineItem): void {
    items.push(item);
    previousRow = undefined;
  }

  for (const [index, message] of messages.entries()) {
    const { id: key, sentAt } = message;
    const previousMessage = messages[index - 1];
    if (!previousMessage || !isSameDay(previousMessage.sentAt, sentAt)) {
      addSeparator({ key: `day-${key}`, type: "day", date: sentAt });
    }
    if (message === firstUnreadMessage) addSeparator({ key: "unread", type: "unread" });
    if (message.kind !== "user") {
      addSeparator({ key, type: "system", message });
      continue;
    }

    items.push({ key, type: "message", message, startsGroup: isGroupStart(message, previousRow) });
    if (message === lastOwnMessage) items.push({ key: `read-${key}`, type: "readCount", message });
    previousRow = message;
  }

  const deliveredIds = new Set(messages.map((message) => message.clientId));
  for (const queueItem of queueItems.filter(({ id }) => !deliveredIds.has(id))) {
    const row = { senderId: currentUserId, sentAt: queueItem.createdAt };
    const startsGroup = isGroupStart(row, previousRow);
    items.push({ key: queueItem.id, type: "queued", queueItem, startsGroup });
    previousRow = row;
  }
  return items;
}
