import type { AppThunk } from "../../device/appServices";
import type { DraftFile } from "../attachments/localFiles";

declare global {
  /** The payload type of each kind of item. A feature adds its kind beside its `Sender`. */
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
  interface QueuePayloads {}
}

export type QueueItemKind = keyof QueuePayloads;

/** What a feature passes to `itemQueued`. */
export interface NewQueueItem<Kind extends QueueItemKind = QueueItemKind> {
  /** The request's `clientId`, which makes a resend idempotent. */
  id: string;
  kind: Kind;
  /** The room, post or group within which items of one kind are sent in order. */
  targetId: string;
  /** Names the item in the Outbox, such as "Post to Harbor Street". */
  label: string;
  /** The item's text, which the Outbox shows and can edit. */
  text: string;
  /** The queue uploads these before it calls the sender. */
  files?: DraftFile[];
  payload: QueuePayloads[Kind];
}

/** "delayed" is between two attempts. "editing" blocks sending while an editor shows the item. */
export type QueueItemStatus = "waiting" | "sending" | "delayed" | "editing" | "failed";

export interface QueueItem<Kind extends QueueItemKind = QueueItemKind> extends NewQueueItem<Kind> {
  files: DraftFile[];
  /** The ids of the files uploaded so far. Complete when the sender receives the item. */
  attachmentIds: string[];
  createdAt: string;
  status: QueueItemStatus;
  failureCount: number;
  /** Why the item failed. Null unless `status` is "failed". */
  errorMessage: string | null;
  /** A request left without a definite answer, so the server may already hold the item. */
  mayBeDelivered: boolean;
}

export function isItemOfKind<Kind extends QueueItemKind>(
  item: QueueItem,
  kind: Kind,
): item is QueueItem<Kind> {
  return item.kind === kind;
}

export function canEditItem(item: QueueItem): boolean {
  // The server answers a known `clientId` with its first copy, and would ignore the edit.
  return item.kind !== "confirmation" && item.status !== "sending" && !item.mayBeDelivered;
}

export interface Sender<Kind extends QueueItemKind = QueueItemKind> {
  kind: Kind;
  /** The number of timeouts and 5xx answers that fails an item. Unlimited by default. */
  maxFailureCount?: number;
  /**
   * Delivers `item` and puts the result into the cache; the queue then removes the item.
   * A refusal rejects with an `ApiError`. Any other rejection counts as a timeout.
   */
  send(item: QueueItem<Kind>): AppThunk<Promise<void>>;
}
