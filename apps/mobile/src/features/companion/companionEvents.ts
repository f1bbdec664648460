import { baseApi } from "../../api/baseApi";
import type { AppSocket } from "../../api/socket";
import type { AppDispatch } from "../../device/appServices";

export function subscribeToCompanionEvents(socket: AppSocket, dispatch: AppDispatch): void {
  socket.on("links:changed", () => dispatch(baseApi.util.invalidateTags(["Links"])));
}
