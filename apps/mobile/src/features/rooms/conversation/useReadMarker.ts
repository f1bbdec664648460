import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import type { RoomResponse } from "../../../api/schema";
import { useAppDispatch } from "../../../device/appServices";
import { useIsAppActive } from "../../../lib/useIsAppActive";
import { getSyncedNumber, type MessageHistory } from "../messageHistory";
import { moveReadMarker } from "../roomCache";
import { useMarkRoomReadMutation } from "../roomsApi";

/** Marks `history` as read while the room is on screen, with one request at a time. */
export function useReadMarker(room: RoomResponse, history: MessageHistory | undefined): void {
  const dispatch = useAppDispatch();
  const [markRoomRead, { isLoading }] = useMarkRoomReadMutation();
  const isAppActive = useIsAppActive();
  const isVisible = useIsFocused() && isAppActive;
  const sequenceNumber = history ? getSyncedNumber(history) : 0;
  const isDue = isVisible && !isLoading && sequenceNumber > room.readSequenceNumber;

  useEffect(() => {
    if (!isDue) return;
    dispatch(moveReadMarker(room.id, sequenceNumber));
    void markRoomRead({ roomId: room.id, sequenceNumber });
  }, [dispatch, markRoomRead, isDue, room.id, sequenceNumber]);
}
