import { subtle } from "node:crypto";

import { expect, type Page } from "@playwright/test";

const IV_SIZE_BYTES = 12;

async function readPersistedSlice(page: Page, sliceName: string) {
  const storage: Record<string, string> = await page.evaluate(() => ({ ...localStorage }));
  const ciphertext = storage[`persist:${sliceName}`];
  if (!ciphertext) return "";

  const keyBytes = Buffer.from(storage["preview.stateKey"], "hex");
  const key = await subtle.importKey("raw", keyBytes, "AES-GCM", false, ["decrypt"]);
  const bytes = Buffer.from(ciphertext, "base64");
  const algorithm = { name: "AES-GCM", iv: bytes.subarray(0, IV_SIZE_BYTES) };
  const plaintext = await subtle.decrypt(algorithm, key, bytes.subarray(IV_SIZE_BYTES));
  return new TextDecoder().decode(plaintext);
}

/** The app throttles its writes, so a reload must first wait for the state that it relies on. */
export function waitUntilPersisted(page: Page, sliceName: string, expectedText: string) {
  return expect.poll(() => readPersistedSlice(page, sliceName)).toContain(expectedText);
}
