import { createListenerMiddleware } from "@reduxjs/toolkit";

import type { AppDispatch } from "../device/appServices";
import { deleteUnusedLocalFiles, type DraftFile } from "../features/attachments/localFiles";
import { selectIsSignedIn } from "../features/auth/authSlice";
import { selectPostDrafts } from "../features/editor/postDraftsSlice";
import { selectComposerDrafts } from "../features/mentions/composerDraftsSlice";
import { selectQueueItems } from "../features/sendQueue/sendQueueSlice";

/** Must cover every persisted slice that holds local files. */
function selectUsedFiles(state: RootState): DraftFile[] {
  const drafts = [...Object.values(selectPostDrafts(state)), ...selectComposerDrafts(state)];
  return [...selectQueueItems(state), ...drafts].flatMap(({ files }) => files);
}

const listener = createListenerMiddleware<RootState, AppDispatch>();

listener.startListening({
  predicate: (_action, state, previousState) =>
    selectIsSignedIn(state) && !selectIsSignedIn(previousState),
  effect: (_action, { dispatch, getState }) =>
    dispatch(deleteUnusedLocalFiles(selectUsedFiles(getState()))),
});

/** When a session starts, deletes the picked files that a form or another user left behind. */
export const fileCleanupMiddleware = listener.middleware;
