import type { AppSocket } from "../../api/socket";
import type { AppDispatch } from "../../device/appServices";
import { endSession } from "./sessionThunks";

export function subscribeToAuthEvents(socket: AppSocket, dispatch: AppDispatch): void {
  socket.on("session:revoked", () => dispatch(endSession("revoked")));
}
