import { commentSender } from "../features/comments/commentSender";
import { confirmationSender } from "../features/confirmations/confirmationSender";
import { postSender } from "../features/posts/postSender";
import { messageSender } from "../features/rooms/messageSender";
import type { Sender } from "../features/sendQueue/queueItem";

/** One sender for each kind of item in the send queue. */
export const SENDERS: Sender[] = [commentSender, confirmationSender, messageSender, postSender];
