import { AppState } from "react-native";
import type { Persistor } from "redux-persist";

/**
 * Writes pending state when the app leaves the foreground, where the timers of redux-persist stop
 * and the system may kill the process. Returns a function that unsubscribes.
 */
export function flushOnBackground(persistor: Persistor): () => void {
  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState !== "active") void persistor.flush();
  });
  return () => subscription.remove();
}
