import { useSelector, useStore } from "react-redux";

import { useAppDispatch } from "../../../device/appServices";
import { deleteLocalFiles, type DraftFile, type LocalFile } from "../../attachments/localFiles";
import { useFilePicker } from "../../attachments/useFilePicker";
import { composerDraftChanged, selectComposerDraft } from "../../mentions/composerDraftsSlice";

const MAX_FILE_COUNT = 10;

/** The picked files in the draft of `roomId`. */
export function useDraftFiles(roomId: string) {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const selectFiles = (state: RootState) => selectComposerDraft(state, roomId).files;
  const files = useSelector(selectFiles);
  const picker = useFilePicker({
    maxCount: MAX_FILE_COUNT - files.length,
    // The draft can change while a large file is being stored.
    onPick: (pickedFiles) => setFiles([...selectFiles(store.getState()), ...pickedFiles]),
  });

  function setFiles(newFiles: LocalFile[]): void {
    dispatch(composerDraftChanged({ targetId: roomId, files: newFiles }));
  }

  function removeFile(removedFile: DraftFile): void {
    setFiles(files.filter((file) => file !== removedFile));
    void dispatch(deleteLocalFiles([removedFile]));
  }

  return { files, picker, removeFile };
}
