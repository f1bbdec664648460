import { configureStore, type Store } from "@reduxjs/toolkit";
import { type Persistor, persistStore } from "redux-persist";

import { createApiClient } from "../api/apiClient";
import { baseApi } from "../api/baseApi";
import type { AppDispatch, AppServices } from "../device/appServices";
import type { DeviceServices } from "../device/DeviceServices";
import { selectTokens } from "../features/auth/authSlice";
import {
  endSession,
  restoreSession,
  saveTokens,
  sendPendingSignOuts,
} from "../features/auth/sessionThunks";
import { removeExpiredGroups } from "../features/groups/removeExpiredGroups";
import { createOfflineCacheMiddleware } from "../features/offlineCache/offlineCacheMiddleware";
import { roomSyncMiddleware } from "../features/rooms/roomSyncMiddleware";
import { createSendQueueMiddleware } from "../features/sendQueue/sendQueueMiddleware";
import { createRecoverableStorage } from "../features/storageRecovery/createRecoverableStorage";
import { createPrivateTimeMiddleware } from "../features/users/privateTimeMiddleware";
import { CACHED_ENDPOINTS } from "./cachedEndpoints";
import { errorToastMiddleware } from "./errorToastMiddleware";
import { fileCleanupMiddleware } from "./fileCleanupMiddleware";
import { reachabilityMiddleware } from "./reachabilityMiddleware";
import { createRootReducer } from "./rootReducer";
import { SENDERS } from "./senders";
import { subscribeToServerEvents } from "./subscribeToServerEvents";

export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

interface AppSetup {
  store: AppStore;
  services: AppServices;
  persistor: Persistor;
  /** Loads the persisted state and the session. The first screen renders afterwards. */
  restoreState: () => Promise<void>;
}

export function createAppStore(apiUrl: string, device: DeviceServices): AppSetup {
  const apiClient = createApiClient(apiUrl, {
    getTokens: () => selectTokens(store.getState()),
    saveTokens: (tokens) => store.dispatch(saveTokens(tokens)),
    endSession: (reason) => store.dispatch(endSession(reason)),
  });
  const services = { apiClient, device };

  const store: AppStore = configureStore({
    reducer: createRootReducer(createRecoverableStorage(device.stateStorage, () => store)),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        baseApi.middleware,
        errorToastMiddleware,
        reachabilityMiddleware,
        roomSyncMiddleware,
        fileCleanupMiddleware,
        createOfflineCacheMiddleware(CACHED_ENDPOINTS),
        createPrivateTimeMiddleware(),
        createSendQueueMiddleware(SENDERS),
      ),
  });

  const persistor = persistStore(store);
  const rehydration = waitForRehydration(persistor);

  async function restoreState(): Promise<void> {
    // Rehydration comes first, so that the restored tokens reset what another user left.
    await rehydration;
    store.dispatch(removeExpiredGroups());
    await store.dispatch(restoreSession());
    void store.dispatch(sendPendingSignOuts());
  }

  subscribeToServerEvents(apiClient.socket, store.dispatch);
  return { store, services, persistor, restoreState };
}

function waitForRehydration(persistor: Persistor): Promise<void> {
  return new Promise((resolve) => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
}
