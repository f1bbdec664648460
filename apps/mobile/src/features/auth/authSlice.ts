import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { SessionEndReason } from "../../api/apiClient";
import type { TokenResponse } from "../../api/schema";

interface AuthState {
  isRestored: boolean;
  tokens: TokenResponse | null;
}

const initialState: AuthState = { isRestored: false, tokens: null };

/** Every slice that holds a user's data resets itself on this action. */
export const sessionEnded = createAction<SessionEndReason>("auth/sessionEnded");

export const authSlice = createSlice({
  name: "auth",
  initialState,
  reducers: {
    sessionRestored(state, action: PayloadAction<TokenResponse | null>) {
      state.isRestored = true;
      state.tokens = action.payload;
    },
    tokensReceived(state, action: PayloadAction<TokenResponse>) {
      state.tokens = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, (state) => {
      state.tokens = null;
    });
  },
  selectors: {
    selectIsSessionRestored: (state) => state.isRestored,
    selectIsSignedIn: (state) => state.tokens !== null,
    selectTokens: (state) => state.tokens,
    selectAuthorization: (state) => `Bearer ${state.tokens?.accessToken}`,
    selectCurrentUserId: (state) => state.tokens?.userId,
  },
});

export const { sessionRestored, tokensReceived } = authSlice.actions;
export const {
  selectIsSessionRestored,
  selectIsSignedIn,
  selectTokens,
  selectAuthorization,
  selectCurrentUserId,
} = authSlice.selectors;
