import type { MessageResponse, RoomResponse } from "../../api/schema";
import type { AppThunk } from "../../device/appServices";
import { selectCurrentUserId } from "../auth/authSlice";
import { storeEntries, syncMessages } from "./messageSync";
import { roomsApi } from "./roomsApi";

/** Applies `mutate` to the room's own cache entry and to its row of the list. */
export function updateRoom(roomId: string, mutate: (room: RoomResponse) => void): AppThunk {
  return (dispatch) => {
    dispatch(roomsApi.util.updateQueryData("getRoom", roomId, (room) => void mutate(room)));
    dispatch(
      roomsApi.util.updateQueryData("listRooms", undefined, (rooms) =>
        rooms.filter((room) => room.id === roomId).forEach(mutate),
      ),
    );
  };
}

export function moveReadMarker(roomId: string, sequenceNumber: number): AppThunk {
  return updateRoom(roomId, (room) => {
    room.readSequenceNumber = Math.max(room.readSequenceNumber, sequenceNumber);
    if (sequenceNumber >= room.lastSequenceNumber) room.unreadCount = 0;
  });
}

/** Restores and sends the read marker of `cachedRoom` if that of the fetched `room` is behind it. */
export function syncReadMarker(
  room: RoomResponse,
  cachedRoom: RoomResponse,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const sequenceNumber = Math.min(cachedRoom.readSequenceNumber, room.lastSequenceNumber);
    if (sequenceNumber <= room.readSequenceNumber) return;

    dispatch(moveReadMarker(room.id, sequenceNumber));
    const request = { roomId: room.id, sequenceNumber };
    const { error } = await dispatch(
      roomsApi.endpoints.markRoomRead.initiate(request, { track: false }),
    );
    // Only the server can count the unread messages among the later entries.
    if (!error && sequenceNumber < room.lastSequenceNumber) {
      dispatch(roomsApi.util.invalidateTags(["RoomList"]));
    }
  };
}

/** Handles an entry from an event or an acknowledgement, whichever arrives first. */
export function receiveEntry(entry: MessageResponse): AppThunk {
  return (dispatch) => {
    dispatch(storeEntries(entry.roomId, [entry]));
    void dispatch(syncMessages(entry.roomId, entry.sequenceNumber));
    void dispatch(updateRoomSummary(entry));
  };
}

function updateRoomSummary(entry: MessageResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // The response of a running request would overwrite the update.
    await dispatch(roomsApi.util.getRunningQueryThunk("listRooms", undefined));
    const rooms = roomsApi.endpoints.listRooms.select()(getState()).data;
    const lastSequenceNumber = rooms?.find((room) => room.id === entry.roomId)?.lastSequenceNumber;
    if (lastSequenceNumber !== undefined && lastSequenceNumber >= entry.sequenceNumber) return;

    if (lastSequenceNumber !== entry.sequenceNumber - 1 || entry.kind === "tombstone") {
      dispatch(roomsApi.util.invalidateTags(["RoomList"]));
      return;
    }
    const isIncoming = entry.kind === "user" && entry.senderId !== selectCurrentUserId(getState());
    dispatch(
      updateRoom(entry.roomId, (room) => {
        room.lastMessage = entry;
        room.lastMessageAt = entry.sentAt;
        room.lastSequenceNumber = entry.sequenceNumber;
        if (isIncoming && entry.sequenceNumber > room.readSequenceNumber) room.unreadCount += 1;
      }),
    );
  };
}
