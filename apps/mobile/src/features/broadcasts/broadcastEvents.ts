import { baseApi } from "../../api/baseApi";
import { createThrottledInvalidator } from "../../api/createThrottledInvalidator";
import type { AppSocket } from "../../api/socket";
import type { AppDispatch } from "../../device/appServices";
import { BROADCAST_CHANGE_TAGS } from "../posts/postsApi";

export function subscribeToBroadcastEvents(socket: AppSocket, dispatch: AppDispatch): void {
  // HQ receives the events of every store.
  const invalidateTags = createThrottledInvalidator(dispatch);
  const refreshReports = () => invalidateTags(["Broadcasts"]);

  socket.on("broadcast:changed", () =>
    dispatch(baseApi.util.invalidateTags(BROADCAST_CHANGE_TAGS)),
  );
  socket.on("comment:changed", refreshReports);
  socket.on("confirmation:new", refreshReports);
  socket.on("reminder:sent", refreshReports);
}
