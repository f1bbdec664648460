import type { SessionEndReason } from "../../api/apiClient";
import { isApiError } from "../../api/apiError";
import { baseApi } from "../../api/baseApi";
import type { TokenResponse } from "../../api/schema";
import type { AppThunk } from "../../device/appServices";
import { authApi } from "./authApi";
import { selectTokens, sessionEnded, sessionRestored, tokensReceived } from "./authSlice";
import {
  selectPendingSignOuts,
  signOutAcknowledged,
  signOutRequested,
} from "./pendingSignOutsSlice";

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _, { device }) => {
    // An unreadable secure store leads to the sign-in screen, not to an endless splash screen.
    dispatch(sessionRestored(await device.tokenStorage.loadTokens().catch(() => null)));
  };
}

export function saveTokens(tokens: TokenResponse): AppThunk<Promise<void>> {
  return async (dispatch, _, { device }) => {
    dispatch(tokensReceived(tokens));
    await device.tokenStorage.saveTokens(tokens);
  };
}

export function endSession(reason: SessionEndReason): AppThunk<Promise<void>> {
  return async (dispatch, _, { device }) => {
    dispatch(sessionEnded(reason));
    dispatch(baseApi.util.resetApiState());
    await device.tokenStorage.deleteTokens();
    await device.downloadCache.clearFiles();
    // An expired session keeps the drafts and the queue, and so their files.
    if (reason === "revoked") {
      await device.localFileStorage.deleteFiles(await device.localFileStorage.listLocalIds());
    }
  };
}

/** Signs out on this phone, whether or not the server can be reached. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const refreshToken = selectTokens(getState())?.refreshToken;
    if (refreshToken) dispatch(signOutRequested(refreshToken));
    await dispatch(sendPendingSignOuts());
    await dispatch(endSession("revoked"));
  };
}

/** Revokes the signed-out sessions on the server. One that fails stays pending. */
export function sendPendingSignOuts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const refreshToken of selectPendingSignOuts(getState())) {
      const { error } = await dispatch(
        authApi.endpoints.revokeSession.initiate({ refreshToken }, { track: false }),
      );
      const isInvalidToken = isApiError(error) && error.code === "invalid_token";
      if (!error || isInvalidToken) dispatch(signOutAcknowledged(refreshToken));
    }
  };
}
