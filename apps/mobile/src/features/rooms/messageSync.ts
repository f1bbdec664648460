import type { MessageResponse } from "../../api/schema";
import type { AppThunk } from "../../device/appServices";
import { selectCurrentUserId } from "../auth/authSlice";
import { discardItem } from "../sendQueue/queueThunks";
import { selectQueueItem } from "../sendQueue/sendQueueSlice";
import { applyEntry, getSyncedSequenceNumber } from "./messageHistory";
import { messagesApi, updateHistory } from "./messagesApi";

const { getMessageHistory, listMissedEntries } = messagesApi.endpoints;
const FETCH_OPTIONS = { subscribe: false, forceRefetch: true };

/**
 * Fetches the entries of `roomId` between its last contiguous one and `targetSequenceNumber`. It
 * does not retry a failed request: the next event or fetch of the room calls it again.
 */
export function syncMessages(
  roomId: string,
  targetSequenceNumber: number,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(messagesApi.util.getRunningQueryThunk("getMessageHistory", roomId));
    const historyQuery = getMessageHistory.select(roomId)(getState());
    if (!historyQuery.isSuccess) return dispatch(reloadHistory(roomId));

    const since = getSyncedSequenceNumber(historyQuery.data);
    if (since >= targetSequenceNumber) return;
    const { data } = await dispatch(listMissedEntries.initiate({ roomId, since }, FETCH_OPTIONS));
    if (!data?.items[0]) return;
    // The log is gapless, unless the user was removed from the room and then added again.
    if (data.items[0].sequenceNumber !== since + 1) return dispatch(reloadHistory(roomId));

    dispatch(storeEntries(roomId, data.items));
    await dispatch(syncMessages(roomId, targetSequenceNumber));
  };
}

function reloadHistory(roomId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(getMessageHistory.initiate(roomId, FETCH_OPTIONS));
  };
}

export function storeEntries(roomId: string, entries: MessageResponse[]): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      updateHistory(roomId, (history) => entries.forEach((entry) => applyEntry(history, entry))),
    );

    // A queued message that appears in the log was delivered, even if its acknowledgement is lost.
    for (const { senderId, clientId } of entries) {
      const isOwn = senderId === selectCurrentUserId(getState());
      if (isOwn && clientId && selectQueueItem(getState(), clientId)) {
        dispatch(discardItem(clientId));
      }
    }
  };
}
