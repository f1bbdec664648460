import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionEnded } from "../auth/authSlice";
import type { CacheEntry } from "./cacheEntries";

const initialState: { entries: CacheEntry[] } = { entries: [] };

/** Copies of query results. RTK Query drops a result soon after its last screen closes. */
export const offlineCacheSlice = createSlice({
  name: "offlineCache",
  initialState,
  reducers: {
    cacheEntriesChanged(state, action: PayloadAction<CacheEntry[]>) {
      state.entries = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: { selectCacheEntries: (state) => state.entries },
});

export const { cacheEntriesChanged } = offlineCacheSlice.actions;
export const { selectCacheEntries } = offlineCacheSlice.selectors;
