import { baseApi, CACHE_TAGS } from "../api/baseApi";
import type { AppSocket } from "../api/socket";
import type { AppDispatch } from "../device/appServices";
import { subscribeToAuthEvents } from "../features/auth/authEvents";
import { subscribeToBroadcastEvents } from "../features/broadcasts/broadcastEvents";
import { subscribeToCommentEvents } from "../features/comments/commentEvents";
import { subscribeToCompanionEvents } from "../features/companion/companionEvents";
import { subscribeToConfirmationEvents } from "../features/confirmations/confirmationEvents";
import { subscribeToGroupEvents } from "../features/groups/groupEvents";
import { subscribeToNoticeEvents } from "../features/notices/noticeEvents";
import { subscribeToPostEvents } from "../features/posts/postEvents";
import { subscribeToRoomEvents } from "../features/rooms/roomEvents";
import { subscribeToUserEvents } from "../features/users/userEvents";

export function subscribeToServerEvents(socket: AppSocket, dispatch: AppDispatch): void {
  // The server does not replay the events that a disconnected socket missed.
  socket.on("connect", () => dispatch(baseApi.util.invalidateTags([...CACHE_TAGS])));

  subscribeToAuthEvents(socket, dispatch);
  subscribeToBroadcastEvents(socket, dispatch);
  subscribeToCommentEvents(socket, dispatch);
  subscribeToCompanionEvents(socket, dispatch);
  subscribeToConfirmationEvents(socket, dispatch);
  subscribeToGroupEvents(socket, dispatch);
  subscribeToNoticeEvents(socket, dispatch);
  subscribeToPostEvents(socket, dispatch);
  subscribeToRoomEvents(socket, dispatch);
  subscribeToUserEvents(socket, dispatch);
}
