import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import type { RoomResponse } from "../../../api/schema";
import { useAppDispatch } from "../../../device/appServices";
import { useIsAppActive } from "../../../lib/useIsAppActive";
import { getSyncedSequenceNumber, type MessageHistory } from "../messageHistory";
import { moveReadMarker } from "../roomCache";
import { useMarkRoomReadMutation } from "../roomsApi";

/** Marks `history` as read while the room is on screen, with one request at a time. */
export function useMarkRoomRead(room: RoomResponse, history: MessageHistory | undefined): void {
  const dispatch = useAppDispatch();
  const [markRoomRead, { isLoading }] = useMarkRoomReadMutation();
  const isAppActive = useIsAppActive();
  const isVisible = useIsFocused() && isAppActive;
  const sequenceNumber = history ? getSyncedSequenceNumber(history) : 0;
  const shouldMarkRead = isVisible && !isLoading && sequenceNumber > room.readSequenceNumber;

  useEffect(() => {
    if (!shouldMarkRead) return;
    dispatch(moveReadMarker(room.id, sequenceNumber));
    void markRoomRead({ roomId: room.id, sequenceNumber });
  }, [dispatch, markRoomRead, shouldMarkRead, room.id, sequenceNumber]);
}
