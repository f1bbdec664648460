import { combineSlices } from "@reduxjs/toolkit";

import { baseApi } from "../api/baseApi";
import type { StateStorage } from "../device/DeviceServices";
import { pendingFilesSlice } from "../features/attachments/pendingFilesSlice";
import { uploadsSlice } from "../features/attachments/uploadsSlice";
import { authSlice } from "../features/auth/authSlice";
import { pendingSignOutsSlice } from "../features/auth/pendingSignOutsSlice";
import { connectivitySlice } from "../features/connectivity/connectivitySlice";
import { postDraftsSlice } from "../features/editor/postDraftsSlice";
import { currentGroupSlice } from "../features/groups/currentGroupSlice";
import { composerDraftsSlice } from "../features/mentions/composerDraftsSlice";
import { offlineCacheSlice } from "../features/offlineCache/offlineCacheSlice";
import { recentConfirmationsSlice } from "../features/posts/recentConfirmationsSlice";
import { appearanceSlice } from "../features/profile/appearanceSlice";
import { pushSlice } from "../features/push/pushSlice";
import { sendQueueSlice } from "../features/sendQueue/sendQueueSlice";
import { storageRecoverySlice } from "../features/storageRecovery/storageRecoverySlice";
import { profileSheetSlice } from "../features/users/profileSheetSlice";
import { persistSlice, persistUserSlice } from "./persistSlice";

// The cache is large and changes with every response.
const CACHE_THROTTLE_MS = 500;

export function createRootReducer(storage: StateStorage) {
  return combineSlices(
    baseApi,
    authSlice,
    connectivitySlice,
    profileSheetSlice,
    storageRecoverySlice,
    uploadsSlice,
    persistSlice(storage, appearanceSlice),
    persistSlice(storage, pendingSignOutsSlice),
    persistSlice(storage, pushSlice),
    persistUserSlice(storage, composerDraftsSlice),
    persistUserSlice(storage, currentGroupSlice),
    persistUserSlice(storage, offlineCacheSlice, CACHE_THROTTLE_MS),
    persistUserSlice(storage, pendingFilesSlice),
    persistUserSlice(storage, postDraftsSlice),
    persistUserSlice(storage, recentConfirmationsSlice),
    persistUserSlice(storage, sendQueueSlice),
  );
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
  interface RootState extends ReturnType<ReturnType<typeof createRootReducer>> {}
}
