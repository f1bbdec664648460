import { baseApi } from "../../api/baseApi";
import { createThrottledInvalidator } from "../../api/createThrottledInvalidator";
import type { AppSocket } from "../../api/socket";
import type { AppDispatch } from "../../device/appServices";
import { NOTICE_LIST_TAG } from "./noticesApi";

export function subscribeToNoticeEvents(socket: AppSocket, dispatch: AppDispatch): void {
  const invalidateTags = createThrottledInvalidator(dispatch);
  const refreshNotices = () => invalidateTags(["Notices"]);
  const refreshList = () => dispatch(baseApi.util.invalidateTags([NOTICE_LIST_TAG]));
  const refreshNoticesOfPost = ({ postId }: { postId: string }) =>
    dispatch(baseApi.util.invalidateTags([{ type: "Notices", id: postId }]));

  socket.on("notice:new", refreshNotices);
  socket.on("notice:read", refreshNotices);
  socket.on("post:changed", refreshNoticesOfPost);
  socket.on("comment:changed", refreshNoticesOfPost);
  socket.on("broadcast:changed", refreshList);
  socket.on("message:new", ({ deletedMessageId }) => {
    if (deletedMessageId) refreshList();
  });
}
