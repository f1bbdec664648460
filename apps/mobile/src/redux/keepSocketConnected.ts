import type { AppSocket } from "../api/socket";
import { selectIsSignedIn } from "../features/auth/authSlice";
import type { AppStore } from "./createAppStore";

/** Keeps `socket` connected while a user is signed in. Returns a function that stops doing so. */
export function keepSocketConnected(store: AppStore, socket: AppSocket): () => void {
  let wasSignedIn = false;

  function updateConnection(): void {
    const isSignedIn = selectIsSignedIn(store.getState());
    if (isSignedIn === wasSignedIn) return;
    wasSignedIn = isSignedIn;
    if (isSignedIn) {
      socket.connect();
    } else {
      socket.disconnect();
      // The next connection would send a buffered message as whoever signs in next.
      socket.sendBuffer = [];
    }
  }

  updateConnection();
  const unsubscribe = store.subscribe(updateConnection);
  return () => {
    unsubscribe();
    socket.disconnect();
  };
}
