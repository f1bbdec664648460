import { baseApi } from "../../api/baseApi";
import type { AppSocket } from "../../api/socket";
import type { AppDispatch } from "../../device/appServices";
import { getPostChangeTags } from "./postsApi";

export function subscribeToPostEvents(socket: AppSocket, dispatch: AppDispatch): void {
  socket.on("post:changed", (event) =>
    dispatch(baseApi.util.invalidateTags(getPostChangeTags(event))),
  );
}
