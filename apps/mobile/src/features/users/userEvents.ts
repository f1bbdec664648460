import type { AppSocket } from "../../api/socket";
import type { AppDispatch } from "../../device/appServices";
import { replaceCachedUser } from "./cachedUsers";

export function subscribeToUserEvents(socket: AppSocket, dispatch: AppDispatch): void {
  socket.on("user:changed", ({ user }) => dispatch(replaceCachedUser(user)));
}
