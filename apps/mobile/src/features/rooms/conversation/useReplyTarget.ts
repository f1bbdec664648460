import { useCallback, useEffect } from "react";
import { useSelector } from "react-redux";

import type { MessageSummary } from "../../../api/schema";
import { useAppDispatch } from "../../../device/appServices";
import { composerDraftChanged, selectComposerDraft } from "../../mentions/composerDraftsSlice";
import { listMessages, type MessageHistory } from "../messageHistory";

/** The message that the draft of `roomId` replies to, until `history` shows it as deleted. */
export function useReplyTarget(roomId: string, history: MessageHistory | undefined) {
  const dispatch = useAppDispatch();
  const replyTo = useSelector((state: RootState) => selectComposerDraft(state, roomId).replyTo);
  const setReplyTo = useCallback(
    (message: MessageSummary | null) =>
      dispatch(composerDraftChanged({ targetId: roomId, replyTo: message })),
    [dispatch, roomId],
  );

  useEffect(() => {
    if (!replyTo || !history) return;
    if (listMessages(history).find(({ id }) => id === replyTo.id)?.deleted) setReplyTo(null);
  }, [history, replyTo, setReplyTo]);

  return { replyTo, setReplyTo };
}
