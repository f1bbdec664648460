import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { TextWithMentions } from "./mentionRanges";

interface ComposerDraft extends TextWithMentions {
  /** The post or room that the text is for. */
  targetId: string;
}

export const EMPTY_DRAFT: TextWithMentions = { text: "", mentions: [] };

const initialState: { drafts: ComposerDraft[] } = { drafts: [] };

/** The unsent text of each composer. */
export const composerDraftsSlice = createSlice({
  name: "composerDrafts",
  initialState,
  reducers: {
    composerDraftChanged(state, { payload: draft }: PayloadAction<ComposerDraft>) {
      state.drafts = state.drafts.filter(({ targetId }) => targetId !== draft.targetId);
      if (draft.text) state.drafts.push(draft);
    },
  },
  selectors: {
    selectComposerDraft: (state, targetId: string): TextWithMentions =>
      state.drafts.find((draft) => draft.targetId === targetId) ?? EMPTY_DRAFT,
  },
});

export const { composerDraftChanged } = composerDraftsSlice.actions;
export const { selectComposerDraft } = composerDraftsSlice.selectors;
