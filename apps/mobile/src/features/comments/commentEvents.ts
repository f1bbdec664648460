import { baseApi } from "../../api/baseApi";
import type { AppSocket } from "../../api/socket";
import type { AppDispatch } from "../../device/appServices";
import { getCommentChangeTags } from "./commentsApi";

export function subscribeToCommentEvents(socket: AppSocket, dispatch: AppDispatch): void {
  socket.on("comment:changed", ({ postId }) =>
    dispatch(baseApi.util.invalidateTags(getCommentChangeTags(postId))),
  );
}
