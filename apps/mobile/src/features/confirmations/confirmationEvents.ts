import { baseApi } from "../../api/baseApi";
import type { AppSocket } from "../../api/socket";
import type { AppDispatch } from "../../device/appServices";

export function subscribeToConfirmationEvents(socket: AppSocket, dispatch: AppDispatch): void {
  socket.on("confirmation:new", ({ postId }) =>
    dispatch(
      baseApi.util.invalidateTags([
        { type: "Post", id: postId },
        { type: "Confirmations", id: postId },
        "FollowUp",
        "GroupCounts",
      ]),
    ),
  );
  socket.on("reminder:sent", ({ postId }) =>
    dispatch(baseApi.util.invalidateTags([{ type: "Confirmations", id: postId }])),
  );
}
