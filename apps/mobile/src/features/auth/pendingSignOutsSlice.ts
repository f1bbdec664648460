import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

const initialState: { refreshTokens: string[] } = { refreshTokens: [] };

/** The sessions that ended on this phone while the server was unreachable. */
export const pendingSignOutsSlice = createSlice({
  name: "pendingSignOuts",
  initialState,
  reducers: {
    signOutRequested(state, action: PayloadAction<string>) {
      state.refreshTokens.push(action.payload);
    },
    signOutAcknowledged(state, action: PayloadAction<string>) {
      state.refreshTokens = state.refreshTokens.filter((token) => token !== action.payload);
    },
  },
  selectors: { selectPendingSignOuts: (state) => state.refreshTokens },
});

export const { signOutRequested, signOutAcknowledged } = pendingSignOutsSlice.actions;
export const { selectPendingSignOuts } = pendingSignOutsSlice.selectors;
