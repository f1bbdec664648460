import { useAppDispatch } from "../../../device/appServices";
import type { MessageHistory } from "../messageHistory";
import { updateHistory, useLazyListOlderMessagesQuery } from "../messagesApi";

/** Extends `history` into the past, one page at a time. */
export function useOlderMessages(roomId: string, history: MessageHistory) {
  const dispatch = useAppDispatch();
  const [listOlderMessages, { isError }] = useLazyListOlderMessagesQuery();
  const cursor = history.pages.at(-1)?.nextCursor;

  async function loadOlderMessages(): Promise<void> {
    if (!cursor) return;
    const { data: page } = await listOlderMessages({ roomId, cursor });
    dispatch(
      updateHistory(roomId, ({ pages, pageParams }) => {
        // A concurrent call or a reload of the history may have changed the last page.
        if (!page || pages.at(-1)?.nextCursor !== cursor) return;
        pages.push(page);
        pageParams.push(cursor);
      }),
    );
  }

  return { hasOlderMessages: !!cursor, hasFailed: isError, loadOlderMessages };
}
