import type { TokenStorage } from "@kairan/mobile/src/device/DeviceServices";

const STORAGE_KEY = "preview.tokens";

export const browserTokenStorage: TokenStorage = {
  loadTokens: async () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "null"),
  saveTokens: async (tokens) => localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
  deleteTokens: async () => localStorage.removeItem(STORAGE_KEY),
};
