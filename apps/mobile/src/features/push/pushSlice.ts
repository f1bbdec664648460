import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { PushPermission } from "../../device/PushService";

interface PushState {
  permission: PushPermission;
  isPromptDismissed: boolean;
}

const initialState: PushState = { permission: "unsupported", isPromptDismissed: false };

export const pushSlice = createSlice({
  name: "push",
  initialState,
  reducers: {
    pushPermissionChecked(state, action: PayloadAction<PushPermission>) {
      state.permission = action.payload;
    },
    pushPromptDismissed(state) {
      state.isPromptDismissed = true;
    },
  },
  selectors: {
    selectPushPermission: (state) => state.permission,
    selectShowsPushPrompt: (state) =>
      state.permission === "undetermined" && !state.isPromptDismissed,
  },
});

export const { pushPermissionChecked, pushPromptDismissed } = pushSlice.actions;
export const { selectPushPermission, selectShowsPushPrompt } = pushSlice.selectors;
