import { baseApi } from "../../api/baseApi";
import type { AppSocket } from "../../api/socket";
import type { AppDispatch } from "../../device/appServices";
import { GROUP_CHANGE_TAGS } from "./groupChangeTags";

export function subscribeToGroupEvents(socket: AppSocket, dispatch: AppDispatch): void {
  socket.on("group:changed", () => dispatch(baseApi.util.invalidateTags(GROUP_CHANGE_TAGS)));
}
