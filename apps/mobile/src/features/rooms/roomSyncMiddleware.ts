import { createListenerMiddleware } from "@reduxjs/toolkit";

import type { AppDispatch } from "../../device/appServices";
import { syncMessages } from "./messageSync";
import { syncReadMarker } from "./roomCache";
import { roomsApi } from "./roomsApi";

// The latest rooms are loaded before they are opened, so that they are readable offline.
const PRELOADED_ROOM_COUNT = 8;

const listener = createListenerMiddleware<RootState, AppDispatch>();

listener.startListening({
  matcher: roomsApi.endpoints.getRoom.matchFulfilled,
  effect: ({ payload: room }, { dispatch }) =>
    dispatch(syncMessages(room.id, room.lastSequenceNumber)),
});

listener.startListening({
  matcher: roomsApi.endpoints.listRooms.matchFulfilled,
  effect({ payload: rooms }, { dispatch }) {
    for (const room of rooms.slice(0, PRELOADED_ROOM_COUNT)) {
      void dispatch(syncMessages(room.id, room.lastSequenceNumber));
    }
  },
});

listener.startListening({
  matcher: roomsApi.endpoints.listRooms.matchFulfilled,
  effect({ payload: rooms }, { dispatch, getOriginalState }) {
    const cachedRooms = roomsApi.endpoints.listRooms.select()(getOriginalState()).data;
    for (const room of rooms) {
      const cachedRoom = cachedRooms?.find(({ id }) => id === room.id);
      if (cachedRoom) void dispatch(syncReadMarker(room, cachedRoom));
    }
  },
});

/**
 * Synchronizes a room's messages whenever the room is fetched: on opening it, on a reconnect, on a
 * return to the foreground, and by the poll of the list. A fetch of the list also sends the read
 * markers that moved while the server was unreachable.
 */
export const roomSyncMiddleware = listener.middleware;
