import type { MessagePage, MessageResponse } from "../../api/schema";

/**
 * The loaded messages of a room. The first page is the latest, so the offline cache trims the
 * oldest. Each page lists its messages oldest first: a new one is then appended, and the cache
 * patch leaves the identity of the others intact.
 */
export interface MessageHistory {
  pages: [MessagePage, ...MessagePage[]];
  pageParams: (string | null)[];
}

export function reversePage(page: MessagePage): MessagePage {
  return { ...page, items: [...page.items].reverse() };
}

/** The sequence number up to which `history` has no gap. */
export function getSyncedSequenceNumber(history: MessageHistory): number {
  return history.pages[0].lastSequenceNumber;
}

/** Oldest first. */
export function listMessages(history: MessageHistory): MessageResponse[] {
  return [...history.pages].reverse().flatMap((page) => page.items);
}

/** Mutates `history` by one entry of the room's log. Entries may repeat or arrive out of order. */
export function applyEntry(history: MessageHistory, entry: MessageResponse): void {
  const [page] = history.pages;
  if (entry.sequenceNumber <= page.lastSequenceNumber) return;
  if (entry.sequenceNumber === page.lastSequenceNumber + 1) page.lastSequenceNumber += 1;
  if (entry.deletedMessageId) return clearMessage(history, entry.deletedMessageId);

  const index = page.items.findLastIndex((item) => item.sequenceNumber <= entry.sequenceNumber);
  if (page.items[index]?.id !== entry.id) page.items.splice(index + 1, 0, entry);
}

/** Mutates `history` so that it holds no content of the deleted message `messageId`. */
export function clearMessage(history: MessageHistory, messageId: string): void {
  for (const message of listMessages(history)) {
    if (message.replyToId === messageId) message.replyTo = null;
    if (message.id === messageId) Object.assign(message, DELETED_FIELDS);
  }
}

const DELETED_FIELDS: Partial<MessageResponse> = {
  deleted: true,
  text: null,
  mentions: [],
  attachmentId: null,
  attachment: null,
  replyToId: null,
  replyTo: null,
};
