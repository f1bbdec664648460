import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Appearance } from "../../theme/ThemeProvider";

const initialState: { value: Appearance } = { value: "system" };

export const appearanceSlice = createSlice({
  name: "appearance",
  initialState,
  reducers: {
    appearanceSelected(state, action: PayloadAction<Appearance>) {
      state.value = action.payload;
    },
  },
  selectors: { selectAppearance: (state) => state.value },
});

export const { appearanceSelected } = appearanceSlice.actions;
export const { selectAppearance } = appearanceSlice.selectors;
