import { useState } from "react";

import { useAppDispatch } from "../../../device/appServices";
import { deleteLocalFiles, type DraftFile, type LocalFile } from "../../attachments/localFiles";
import { useFilePicker } from "../../attachments/useFilePicker";

const MAX_FILE_COUNT = 10;

/** The files that are picked in the composer and not yet queued. */
export function useStagedFiles() {
  const dispatch = useAppDispatch();
  const [files, setFiles] = useState<LocalFile[]>([]);
  const picker = useFilePicker({
    maxCount: MAX_FILE_COUNT - files.length,
    onPick: (pickedFiles) => setFiles((stagedFiles) => [...stagedFiles, ...pickedFiles]),
  });

  function removeFile(removedFile: DraftFile): void {
    setFiles(files.filter((file) => file !== removedFile));
    void dispatch(deleteLocalFiles([removedFile]));
  }

  /** Empties the list and keeps the stored copies, which now belong to the queue. */
  function releaseFiles(): void {
    setFiles([]);
  }

  return { files, picker, removeFile, releaseFiles };
}
