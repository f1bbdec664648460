import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import type { TokenStorage } from "./DeviceServices";

const TOKENS_KEY = "kairan.tokens";
// iOS keeps secure-store values after an uninstall. This AsyncStorage key goes with the app.
const INSTALL_MARKER_KEY = "kairan.hasSignedIn";

export const secureTokenStorage: TokenStorage = {
  async loadTokens() {
    if (!(await AsyncStorage.getItem(INSTALL_MARKER_KEY))) return null;
    return JSON.parse((await SecureStore.getItemAsync(TOKENS_KEY)) ?? "null");
  },

  async saveTokens(tokens) {
    await SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, "true");
  },

  deleteTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY),
};
