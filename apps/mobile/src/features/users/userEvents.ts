import { baseApi, CACHE_TAGS } from "../../api/baseApi";
import type { AppSocket } from "../../api/socket";
import type { AppDispatch } from "../../device/appServices";
import { replaceCachedUser } from "./cachedUsers";

export function subscribeToUserEvents(socket: AppSocket, dispatch: AppDispatch): void {
  socket.on("user:changed", ({ user }) => dispatch(replaceCachedUser(user)));
  socket.on("user:erased", ({ user }) => {
    dispatch(replaceCachedUser(user));
    dispatch(baseApi.util.invalidateTags([...CACHE_TAGS]));
  });
}
