import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { PostFormValues } from "./postForm";

/** Keyed by the group whose feed opened the editor. */
const initialState: { drafts: Record<string, PostFormValues> } = { drafts: {} };

export const postDraftsSlice = createSlice({
  name: "postDrafts",
  initialState,
  reducers: {
    draftSaved(state, { payload }: PayloadAction<{ groupId: string; values: PostFormValues }>) {
      state.drafts[payload.groupId] = payload.values;
    },
    draftRemoved(state, { payload: groupId }: PayloadAction<string>) {
      // eslint-disable-next-line @typescript-eslint/no-dynamic-delete -- State cannot hold a Map.
      delete state.drafts[groupId];
    },
  },
  selectors: {
    selectPostDrafts: (state) => state.drafts,
    selectPostDraft: (state, groupId: string) => state.drafts[groupId],
  },
});

export const { draftSaved, draftRemoved } = postDraftsSlice.actions;
export const { selectPostDrafts, selectPostDraft } = postDraftsSlice.selectors;
