import { baseApi } from "../../api/baseApi";
import type { AppSocket } from "../../api/socket";
import type { AppDispatch, AppThunk } from "../../device/appServices";
import { selectCurrentUserId } from "../auth/authSlice";

export function subscribeToNoticeEvents(socket: AppSocket, dispatch: AppDispatch): void {
  const refreshNotices = () => dispatch(baseApi.util.invalidateTags(["Notices"]));
  const refreshNoticesOfPost = ({ postId }: { postId: string }) =>
    dispatch(baseApi.util.invalidateTags([{ type: "Notices", id: postId }]));

  socket.on("notice:new", refreshNotices);
  socket.on("notice:read", refreshNotices);
  socket.on("post:changed", refreshNoticesOfPost);
  socket.on("comment:changed", refreshNoticesOfPost);
  socket.on("confirmation:new", ({ userId }) => dispatch(refreshAfterConfirmation(userId)));
}

/** The server marks the requests to confirm a post as read for the user who confirms it. */
function refreshAfterConfirmation(userId: string): AppThunk {
  return (dispatch, getState) => {
    if (userId !== selectCurrentUserId(getState())) return;
    dispatch(baseApi.util.invalidateTags(["Notices"]));
  };
}
