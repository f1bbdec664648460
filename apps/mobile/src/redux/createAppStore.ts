import { configureStore, type Store } from "@reduxjs/toolkit";

import { createApiClient } from "../api/apiClient";
import { baseApi } from "../api/baseApi";
import type { AppDispatch, AppServices } from "../device/appServices";
import type { DeviceServices } from "../device/DeviceServices";
import { selectTokens } from "../features/auth/authSlice";
import { endSession, saveTokens } from "../features/auth/sessionThunks";
import { createSendQueueMiddleware } from "../features/sendQueue/sendQueueMiddleware";
import { errorToastMiddleware } from "./errorToastMiddleware";
import { rootReducer } from "./rootReducer";
import { SENDERS } from "./senders";
import { subscribeToServerEvents } from "./subscribeToServerEvents";

export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

export function createAppStore(
  apiUrl: string,
  device: DeviceServices,
): { store: AppStore; services: AppServices } {
  const apiClient = createApiClient(apiUrl, {
    getTokens: () => selectTokens(store.getState()),
    saveTokens: (tokens) => store.dispatch(saveTokens(tokens)),
    endSession: (reason) => store.dispatch(endSession(reason)),
  });
  const services = { apiClient, device };

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, errorToastMiddleware, createSendQueueMiddleware(SENDERS)),
  });

  subscribeToServerEvents(apiClient.socket, store.dispatch);
  return { store, services };
}
