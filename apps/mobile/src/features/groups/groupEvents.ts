import { createThrottledInvalidator } from "../../api/createThrottledInvalidator";
import type { AppSocket } from "../../api/socket";
import type { AppDispatch } from "../../device/appServices";
import { GROUP_CHANGE_TAGS } from "./groupChangeTags";

export function subscribeToGroupEvents(socket: AppSocket, dispatch: AppDispatch): void {
  // HQ receives this event whenever anyone joins or leaves any group.
  const invalidateTags = createThrottledInvalidator(dispatch);
  socket.on("group:changed", () => invalidateTags(GROUP_CHANGE_TAGS));
}
