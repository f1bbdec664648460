import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import type { PickedFile } from "../../device/FileServices";

interface PickerRoute {
  name: string;
  params?: object;
}

interface PendingFilesState {
  /** The screen that opened the latest picker. */
  route: PickerRoute | null;
  files: PickedFile[] | null;
}

const initialState: PendingFilesState = { route: null, files: null };

/** Returns a picker's result to its screen after Android has destroyed the activity. */
export const pendingFilesSlice = createSlice({
  name: "pendingFiles",
  initialState,
  reducers: {
    pickerOpened: (_state, { payload: route }: PayloadAction<PickerRoute>) => ({
      route,
      files: null,
    }),
    pendingFilesReceived(state, action: PayloadAction<PickedFile[]>) {
      state.files = action.payload;
    },
    pendingFilesConsumed: () => initialState,
  },
  selectors: {
    selectPickerRoute: (state) => state.route,
    selectPendingFiles: ({ route, files }, { name, params }: PickerRoute) =>
      route?.name === name && shallowEqual(route.params, params) ? files : null,
  },
});

export const { pickerOpened, pendingFilesReceived, pendingFilesConsumed } =
  pendingFilesSlice.actions;
export const { selectPickerRoute, selectPendingFiles } = pendingFilesSlice.selectors;
