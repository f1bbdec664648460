import AsyncStorage from "@react-native-async-storage/async-storage";

import { buildTokens } from "../testing/builders";
import { secureTokenStorage } from "./secureTokenStorage";

jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

beforeEach(() => secureTokenStorage.saveTokens(buildTokens()));

it("loads the saved tokens", async () => {
  expect(await secureTokenStorage.loadTokens()).toEqual(buildTokens());
});

it("loads nothing after the tokens are deleted", async () => {
  await secureTokenStorage.deleteTokens();

  expect(await secureTokenStorage.loadTokens()).toBeNull();
});

it("ignores tokens that outlived an uninstall", async () => {
  await AsyncStorage.clear();

  expect(await secureTokenStorage.loadTokens()).toBeNull();
});
