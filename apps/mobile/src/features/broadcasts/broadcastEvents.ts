import { baseApi } from "../../api/baseApi";
import type { AppSocket } from "../../api/socket";
import type { AppDispatch } from "../../device/appServices";
import { BROADCAST_CHANGE_TAGS } from "../posts/postsApi";

const REFRESH_DELAY_MS = 2_000;

export function subscribeToBroadcastEvents(socket: AppSocket, dispatch: AppDispatch): void {
  let isRefreshScheduled = false;

  // HQ receives the events of every store, so a burst of them shares one refetch.
  function scheduleRefresh(): void {
    if (isRefreshScheduled) return;
    isRefreshScheduled = true;
    setTimeout(() => {
      isRefreshScheduled = false;
      dispatch(baseApi.util.invalidateTags(["Broadcasts"]));
    }, REFRESH_DELAY_MS);
  }

  socket.on("broadcast:changed", () =>
    dispatch(baseApi.util.invalidateTags(BROADCAST_CHANGE_TAGS)),
  );
  socket.on("comment:changed", scheduleRefresh);
  socket.on("confirmation:new", scheduleRefresh);
  socket.on("reminder:sent", scheduleRefresh);
}
