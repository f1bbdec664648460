import { baseApi } from "../../api/baseApi";
import { createThrottledInvalidator } from "../../api/createThrottledInvalidator";
import type { AppSocket } from "../../api/socket";
import type { AppDispatch, AppThunk } from "../../device/appServices";
import { selectCurrentUserId } from "../auth/authSlice";

export function subscribeToConfirmationEvents(socket: AppSocket, dispatch: AppDispatch): void {
  const invalidateTags = createThrottledInvalidator(dispatch);

  socket.on("confirmation:new", ({ postId, userId }) => {
    invalidateTags([
      { type: "Post", id: postId },
      { type: "Confirmations", id: postId },
      "FollowUp",
    ]);
    dispatch(refreshAfterOwnConfirmation(userId));
  });
  socket.on("reminder:sent", ({ postId }) =>
    invalidateTags([{ type: "Confirmations", id: postId }]),
  );
}

/** A confirmation changes the counts and notices of only the user who made it. */
function refreshAfterOwnConfirmation(userId: string): AppThunk {
  return (dispatch, getState) => {
    if (userId !== selectCurrentUserId(getState())) return;
    dispatch(baseApi.util.invalidateTags(["GroupCounts", "Notices"]));
  };
}
