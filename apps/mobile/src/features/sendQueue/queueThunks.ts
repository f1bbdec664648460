import type { AppThunk } from "../../device/appServices";
import { deleteLocalFiles, isLocalFile } from "../attachments/localFiles";
import { uploadFile } from "../attachments/uploadThunks";
import type { Sender } from "./queueItem";
import { fileUploaded, itemRemoved, requestStarted, selectQueueItem } from "./sendQueueSlice";

/** Takes the item `id` out of the queue, and deletes its local files. */
export function discardItem(id: string): AppThunk {
  return (dispatch, getState) => {
    const files = selectQueueItem(getState(), id)?.files ?? [];
    dispatch(itemRemoved(id));
    void dispatch(deleteLocalFiles(files));
  };
}

/** Uploads the remaining files of the item `id` one at a time, then passes it to `sender`. */
export function deliverItem(id: string, sender: Sender): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const item = selectQueueItem(getState(), id);
    // A discard or a sign-out can remove the item during an upload.
    if (!item) return;

    const nextFile = item.files[item.attachmentIds.length];
    if (nextFile) {
      const attachment = isLocalFile(nextFile) ? await dispatch(uploadFile(nextFile)) : nextFile;
      dispatch(fileUploaded({ id, attachmentId: attachment.id }));
      return dispatch(deliverItem(id, sender));
    }

    dispatch(requestStarted(id));
    await dispatch(sender.send(item));
    dispatch(discardItem(id));
  };
}
