import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { MessageSummary } from "../../api/schema";
import type { LocalFile } from "../attachments/localFiles";
import type { TextWithMentions } from "./mentionRanges";

interface DraftContent extends TextWithMentions {
  files: LocalFile[];
  replyTo: MessageSummary | null;
}

interface DraftTarget {
  /** The post or room that the draft is for. */
  targetId: string;
}

interface ComposerDraftsState {
  drafts: (DraftTarget & DraftContent)[];
}

export const EMPTY_DRAFT: DraftContent = { text: "", mentions: [], files: [], replyTo: null };

const initialState: ComposerDraftsState = { drafts: [] };

function getDraft(state: ComposerDraftsState, targetId: string): DraftContent {
  return state.drafts.find((draft) => draft.targetId === targetId) ?? EMPTY_DRAFT;
}

/** The unsent content of each comment or message composer. */
export const composerDraftsSlice = createSlice({
  name: "composerDrafts",
  initialState,
  reducers: {
    composerDraftChanged(state, { payload }: PayloadAction<DraftTarget & Partial<DraftContent>>) {
      const draft = { ...getDraft(state, payload.targetId), ...payload };
      state.drafts = state.drafts.filter(({ targetId }) => targetId !== draft.targetId);
      if (draft.text || draft.files.length > 0 || draft.replyTo) state.drafts.push(draft);
    },
  },
  selectors: {
    selectComposerDrafts: (state) => state.drafts,
    selectComposerDraft: getDraft,
  },
});

export const { composerDraftChanged } = composerDraftsSlice.actions;
export const { selectComposerDrafts, selectComposerDraft } = composerDraftsSlice.selectors;
