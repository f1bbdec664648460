import { baseApi } from "../../api/baseApi";
import type { AppSocket } from "../../api/socket";
import type { AppDispatch } from "../../device/appServices";
import { moveReadMarker, receiveEntry } from "./roomCache";
import { getRoomChangeTags } from "./roomsApi";

export function subscribeToRoomEvents(socket: AppSocket, dispatch: AppDispatch): void {
  socket.on("message:new", (entry) => dispatch(receiveEntry(entry)));
  socket.on("message:read", ({ roomId }) =>
    dispatch(baseApi.util.invalidateTags([{ type: "ReadCount", id: roomId }])),
  );
  socket.on("room:read", ({ roomId, sequenceNumber }) =>
    dispatch(moveReadMarker(roomId, sequenceNumber)),
  );
  socket.on("room:updated", ({ roomId }) =>
    dispatch(baseApi.util.invalidateTags(getRoomChangeTags(roomId))),
  );
}
