import { isAnyOf, type Reducer } from "@reduxjs/toolkit";
import { persistReducer } from "redux-persist";

import { showToast } from "../components/toast";
import type { StateStorage } from "../device/DeviceServices";
import { sessionEnded, sessionRestored, tokensReceived } from "../features/auth/authSlice";

const STATE_VERSION = 1;

interface SliceReducer<Path, State> {
  reducerPath: Path;
  reducer: Reducer<State>;
}

const hasTokens = isAnyOf(sessionRestored, tokensReceived);

/** Persists a setting of the phone. Each slice has its own key, and is read independently. */
export function persistSlice<Path extends string, State extends object>(
  storage: StateStorage,
  { reducerPath, reducer }: SliceReducer<Path, State>,
  throttleMs = 0,
): SliceReducer<Path, State> {
  const config = {
    key: reducerPath,
    version: STATE_VERSION,
    storage,
    throttle: throttleMs,
    // After a timeout, redux-persist would overwrite the unread value with the initial state.
    timeout: 0,
    writeFailHandler: () =>
      showToast("error", "Kairan couldn't save to this phone. Check its free storage."),
  };
  // The cast hides redux-persist's own `_persist` field, which no selector reads.
  return { reducerPath, reducer: persistReducer(config, reducer) as unknown as Reducer<State> };
}

/** Persists one user's data. A sign-out or another user's tokens reset it; an expiry does not. */
export function persistUserSlice<Path extends string, State extends object>(
  storage: StateStorage,
  { reducerPath, reducer }: SliceReducer<Path, State>,
  throttleMs = 0,
): SliceReducer<Path, State & { ownerId?: string }> {
  return persistSlice(storage, { reducerPath, reducer: restrictToOwner(reducer) }, throttleMs);
}

function restrictToOwner<State extends object>(
  reducer: Reducer<State>,
): Reducer<State & { ownerId?: string }> {
  return (state, action) => {
    if (sessionEnded.match(action) && action.payload === "revoked") {
      return reducer(undefined, action);
    }
    if (hasTokens(action) && action.payload && action.payload.userId !== state?.ownerId) {
      return { ...reducer(undefined, action), ownerId: action.payload.userId };
    }
    const nextState = reducer(state, action);
    return nextState === state ? nextState : { ...nextState, ownerId: state?.ownerId };
  };
}
