import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

const MAX_CONFIRMATION_COUNT = 200;

interface RecentConfirmation {
  postId: string;
  confirmedAt: string;
}

const initialState: { confirmations: RecentConfirmation[] } = { confirmations: [] };

/** The last confirmations sent from this phone. They correct lists that were cached earlier. */
export const recentConfirmationsSlice = createSlice({
  name: "recentConfirmations",
  initialState,
  reducers: {
    confirmationAcknowledged(state, action: PayloadAction<RecentConfirmation>) {
      state.confirmations = [...state.confirmations, action.payload].slice(-MAX_CONFIRMATION_COUNT);
    },
  },
  selectors: { selectRecentConfirmations: (state) => state.confirmations },
});

export const { confirmationAcknowledged } = recentConfirmationsSlice.actions;
export const { selectRecentConfirmations } = recentConfirmationsSlice.selectors;
