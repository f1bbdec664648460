import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import AesModule from "expo-crypto/build/aes/ExpoCryptoAES";
import * as SecureStore from "expo-secure-store";

import { commentsApi } from "../features/comments/commentsApi";
import { postsApi } from "../features/posts/postsApi";
import { messagesApi } from "../features/rooms/messagesApi";
import {
  buildAttachment,
  buildExternalLinks,
  buildPage,
  buildPost,
  HOME_STORE_ID,
} from "../testing/builders";
import { buildNetworkError, mockEndpoint } from "../testing/mockServer";
import { fillField, pressButton, renderApp, renderScreen } from "../testing/renderScreen";
import { buildMessage, mockRoom, ROOM_ID } from "../testing/rooms";
import { buildDeviceServices } from "../testing/testDeviceServices";
import { writePost } from "../testing/writePost";
import { createEncryptedStorage } from "./encryptedStorage";
import { secureKeyStorage } from "./secureKeyStorage";

// The package's own Web Crypto implementation stands in for its native module.
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto/build/aes"),
  randomUUID: () => crypto.randomUUID(),
}));
jest.mock("expo-crypto/build/aes/ExpoCryptoAES", () =>
  jest.requireActual("expo-crypto/build/aes/ExpoCryptoAES.web"),
);
// Its byte-by-byte encoder takes seconds for a megabyte in Jest's sandbox.
jest.mock("expo-crypto/build/aes/web-utils", () => ({
  ...jest.requireActual("expo-crypto/build/aes/web-utils"),
  uint8ArrayToBase64: (bytes) => Buffer.from(bytes).toString("base64"),
}));
jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: async (key, value) => values.set(key, value),
  };
});

const openStorage = () => createEncryptedStorage(secureKeyStorage);
const startApp = () => renderApp(buildDeviceServices({ stateStorage: openStorage() }));

beforeEach(() => AsyncStorage.clear());

it("loads the key again after a failure", async () => {
  await openStorage().setItem("queue", "Low on lids");
  const storage = openStorage();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error("Keychain is locked"));
  await expect(storage.getItem("queue")).rejects.toThrow("locked");

  expect(await storage.getItem("queue")).toBe("Low on lids");
});

it("reads a value back after a restart", async () => {
  await openStorage().setItem("name", "棚卸 🍙");

  expect(await openStorage().getItem("name")).toBe("棚卸 🍙");
});

it("drops the zero bytes that Android 9 appends to a decrypted value", async () => {
  await openStorage().setItem("name", "棚卸");
  const paddedPlaintext = new TextEncoder().encode("棚卸" + "\0".repeat(16));
  jest.spyOn(AesModule, "decryptAsync").mockResolvedValueOnce(paddedPlaintext);

  expect(await openStorage().getItem("name")).toBe("棚卸");
});

it("keeps the later of two overlapping writes", async () => {
  const storage = openStorage();

  await Promise.all([storage.setItem("name", "x".repeat(500_000)), storage.setItem("name", "new")]);

  expect(await storage.getItem("name")).toBe("new");
});

it("overwrites nothing while the key is unreadable", async () => {
  await openStorage().setItem("name", "queued");
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error("Keychain is locked"));

  await expect(openStorage().setItem("name", "empty")).rejects.toThrow("locked");

  expect(await openStorage().getItem("name")).toBe("queued");
});

it("stores no text of the cache, the queue or a draft in the clear", async () => {
  mockEndpoint("get", "/groups/:groupId/posts", buildPage([buildPost({ title: "MARKER cached" })]));
  const app = await startApp();
  await app.setOnline(false);
  await writePost("MARKER queued");
  await pressButton("Write a post");
  await fillField("Title", "MARKER draft");

  await app.closeApp();

  for (const name of ["persist:offlineCache", "persist:sendQueue", "persist:postDrafts"]) {
    const rawValue = await AsyncStorage.getItem(name);
    expect(rawValue + atob(rawValue)).not.toContain("MARKER");
    expect(await openStorage().getItem(name)).toContain("MARKER");
  }
});

it("stores no comment, message, file name or survey category in the clear", async () => {
  const attachment = buildAttachment({ fileName: "MARKER file.pdf" });
  const summary = { period: "Autumn", categories: [{ name: "MARKER category", score: 91 }] };
  mockEndpoint("get", "/posts/:postId/comments", buildPage([{ text: "MARKER comment" }]));
  mockEndpoint("get", "/me/external-links", buildExternalLinks({ summary }));
  mockRoom([buildMessage(1, { text: "MARKER message", attachment })]);
  const device = buildDeviceServices({ stateStorage: openStorage() });
  const { store, closeApp } = await renderScreen("SurveySummary", undefined, device);
  await screen.findAllByText("MARKER category");
  await act(() =>
    store.dispatch(commentsApi.endpoints.listComments.initiate({ postId: "post-1" })),
  );
  await act(() => store.dispatch(messagesApi.endpoints.getMessageHistory.initiate(ROOM_ID)));

  await closeApp();

  for (const [, rawValue] of await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) {
    expect(rawValue + atob(rawValue)).not.toContain("MARKER");
  }
  const markers = (await openStorage().getItem("persist:offlineCache")).match(/(?<=MARKER )\w+/g);
  expect(new Set(markers)).toEqual(new Set(["comment", "message", "file", "category"]));
});

it("keeps a queued post beside 200 cached posts of 5,000 Japanese characters", async () => {
  const buildLongPosts = () =>
    Array.from({ length: 20 }, () => buildPost({ body: "あ".repeat(5000) }));
  mockEndpoint(
    "get",
    "/groups/:groupId/posts",
    ({ query: { needsConfirmation, cursor = "1" } }) => {
      const nextCursor = Number(cursor) < 10 ? String(Number(cursor) + 1) : null;
      return needsConfirmation ? buildPage([]) : buildPage(buildLongPosts(), nextCursor);
    },
  );
  const app = await startApp();
  await app.setOnline(false);
  await writePost("Low on lids");
  const { listPosts } = postsApi.endpoints;
  for (let pageCount = 1; pageCount < 10; pageCount++) {
    const fetchNextPage = listPosts.initiate({ groupId: HOME_STORE_ID }, { direction: "forward" });
    await act(() => app.store.dispatch(fetchNextPage));
  }
  await app.closeApp();
  mockEndpoint("get", "/*", buildNetworkError);
  mockEndpoint("post", "/posts", buildNetworkError);

  await startApp();

  expect(await screen.findByText("Low on lids")).toBeOnTheScreen();
  const cacheLength = (await AsyncStorage.getItem("persist:offlineCache")).length;
  expect(cacheLength).toBeGreaterThan(1_000_000);
  expect(cacheLength).toBeLessThan(1_500_000);
});
