import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { UserSummary } from "../../api/schema";
import { sessionEnded } from "../auth/authSlice";

/** A summary is shown until the profile loads. A mention has only the id and name. */
export type ProfileSubject = UserSummary | Pick<UserSummary, "id" | "displayName">;

const initialState: { user: ProfileSubject | null } = { user: null };

/** Lets any feature open the profile sheet, which a later feature renders, without importing it. */
export const profileSheetSlice = createSlice({
  name: "profileSheet",
  initialState,
  reducers: {
    profileOpened: (_state, action: PayloadAction<ProfileSubject>) => ({ user: action.payload }),
    profileClosed: () => initialState,
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: { selectOpenProfile: (state) => state.user },
});

export const { profileOpened, profileClosed } = profileSheetSlice.actions;
export const { selectOpenProfile } = profileSheetSlice.selectors;
