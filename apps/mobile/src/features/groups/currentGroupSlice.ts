import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionEnded } from "../auth/authSlice";

const initialState: { groupId: string | null } = { groupId: null };

export const currentGroupSlice = createSlice({
  name: "currentGroup",
  initialState,
  reducers: {
    groupSelected(state, action: PayloadAction<string>) {
      state.groupId = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: { selectCurrentGroupId: (state) => state.groupId },
});

export const { groupSelected } = currentGroupSlice.actions;
export const { selectCurrentGroupId } = currentGroupSlice.selectors;
