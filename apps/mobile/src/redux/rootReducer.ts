import { combineSlices } from "@reduxjs/toolkit";

import { baseApi } from "../api/baseApi";
import { authSlice } from "../features/auth/authSlice";
import { connectivitySlice } from "../features/connectivity/connectivitySlice";
import { currentGroupSlice } from "../features/groups/currentGroupSlice";
import { recentConfirmationsSlice } from "../features/posts/recentConfirmationsSlice";
import { sendQueueSlice } from "../features/sendQueue/sendQueueSlice";

export const rootReducer = combineSlices(
  baseApi,
  authSlice,
  connectivitySlice,
  currentGroupSlice,
  recentConfirmationsSlice,
  sendQueueSlice,
);

declare global {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
  interface RootState extends ReturnType<typeof rootReducer> {}
}
