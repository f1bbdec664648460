import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type RecoveryChoice = "retry" | "discard";

const initialState: { hasReadFailed: boolean; choice: RecoveryChoice | null } = {
  hasReadFailed: false,
  choice: null,
};

/** Connects a failed read of the persisted state to the screen that asks how to continue. */
export const storageRecoverySlice = createSlice({
  name: "storageRecovery",
  initialState,
  reducers: {
    storageReadFailed: () => ({ hasReadFailed: true, choice: null }),
    recoveryChosen: (_state, { payload: choice }: PayloadAction<RecoveryChoice>) => ({
      hasReadFailed: false,
      choice,
    }),
  },
  selectors: {
    selectHasReadFailed: (state) => state.hasReadFailed,
    selectRecoveryChoice: (state) => state.choice,
  },
});

export const { storageReadFailed, recoveryChosen } = storageRecoverySlice.actions;
export const { selectHasReadFailed, selectRecoveryChoice } = storageRecoverySlice.selectors;
