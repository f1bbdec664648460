import { useSelector } from "react-redux";

import { useAppDispatch } from "../../device/appServices";
import { composerDraftChanged, selectComposerDraft } from "./composerDraftsSlice";
import { type MentionController, useMentionInput } from "./useMentionInput";

/** Connects a composer to the persisted draft of the post or room `targetId`. */
export function useComposerDraft(targetId: string): MentionController {
  const dispatch = useAppDispatch();
  const draft = useSelector((state: RootState) => selectComposerDraft(state, targetId));
  return useMentionInput(draft, (value) => dispatch(composerDraftChanged({ ...value, targetId })));
}
