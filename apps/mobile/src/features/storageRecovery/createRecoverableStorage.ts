import type { Store } from "@reduxjs/toolkit";

import type { StateStorage } from "../../device/DeviceServices";
import {
  type RecoveryChoice,
  selectRecoveryChoice,
  storageReadFailed,
} from "./storageRecoverySlice";

/**
 * redux-persist overwrites a value whose read rejects. In this wrapper of `storage`, a failed read
 * stays pending until a retry succeeds or the user discards the value.
 */
export function createRecoverableStorage(
  storage: StateStorage,
  getStore: () => Store<RootState>,
): StateStorage {
  async function getItem(name: string): Promise<string | null> {
    try {
      return await storage.getItem(name);
    } catch {
      const choice = await requestRecoveryChoice(getStore());
      return choice === "retry" ? getItem(name) : null;
    }
  }

  return {
    getItem,
    setItem: (name, text) => storage.setItem(name, text),
    removeItem: (name) => storage.removeItem(name),
  };
}

function requestRecoveryChoice(store: Store<RootState>): Promise<RecoveryChoice> {
  store.dispatch(storageReadFailed());
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      const choice = selectRecoveryChoice(store.getState());
      if (!choice) return;
      unsubscribe();
      resolve(choice);
    });
  });
}
