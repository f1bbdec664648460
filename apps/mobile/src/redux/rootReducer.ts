import { combineSlices } from "@reduxjs/toolkit";

import { baseApi } from "../api/baseApi";
import { authSlice } from "../features/auth/authSlice";
import { currentGroupSlice } from "../features/groups/currentGroupSlice";

export const rootReducer = combineSlices(baseApi, authSlice, currentGroupSlice);

declare global {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
  interface RootState extends ReturnType<typeof rootReducer> {}
}
