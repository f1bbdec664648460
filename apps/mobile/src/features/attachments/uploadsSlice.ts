import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { AttachmentResponse } from "../../api/schema";
import { sessionEnded } from "../auth/authSlice";

type Upload =
  | { status: "uploading"; percent: number }
  | { status: "uploaded"; attachment: AttachmentResponse }
  | { status: "failed" };

const initialState: Record<string, Upload> = {};

/** The uploads since the app started, by `localId`. */
export const uploadsSlice = createSlice({
  name: "uploads",
  initialState,
  reducers: {
    uploadChanged(state, { payload }: PayloadAction<{ localId: string } & Upload>) {
      state[payload.localId] = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectUpload: (state, localId: string): Upload | undefined => state[localId],
  },
});

export const { uploadChanged } = uploadsSlice.actions;
export const { selectUpload } = uploadsSlice.selectors;
