import { baseApi } from "../../api/baseApi";
import type { AppSocket } from "../../api/socket";
import type { AppDispatch } from "../../device/appServices";

export function subscribeToGroupEvents(socket: AppSocket, dispatch: AppDispatch): void {
  // The member count is part of every confirmation rate.
  socket.on("group:changed", () =>
    dispatch(
      baseApi.util.invalidateTags([
        "Groups",
        "GroupCounts",
        "CurrentUser",
        "Post",
        "Confirmations",
      ]),
    ),
  );
}
