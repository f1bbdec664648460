import * as SecureStore from "expo-secure-store";

import type { KeyStorage } from "./encryptedStorage";

const KEY_NAME = "kairan.stateKey";

export const secureKeyStorage: KeyStorage = {
  loadKey: () => SecureStore.getItemAsync(KEY_NAME),
  saveKey: (key) =>
    SecureStore.setItemAsync(KEY_NAME, key, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
};
