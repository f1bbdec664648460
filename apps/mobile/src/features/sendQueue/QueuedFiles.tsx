import { AttachmentStrip } from "../attachments/AttachmentStrip";
import type { QueueItem } from "./queueItem";

/** The files of `item`, with their upload progress. */
export function QueuedFiles({ item }: { item: QueueItem }) {
  return item.files.length > 0 && <AttachmentStrip files={item.files} />;
}
