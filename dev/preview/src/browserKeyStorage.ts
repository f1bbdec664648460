import type { KeyStorage } from "@kairan/mobile/src/device/encryptedStorage";

const STORAGE_KEY = "preview.stateKey";

export const browserKeyStorage: KeyStorage = {
  loadKey: async () => localStorage.getItem(STORAGE_KEY),
  saveKey: async (key) => localStorage.setItem(STORAGE_KEY, key),
};
