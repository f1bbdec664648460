import AsyncStorage from "@react-native-async-storage/async-storage";
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

import type { StateStorage } from "./DeviceServices";

/** Holds the encryption key, as hexadecimal text. */
export interface KeyStorage {
  loadKey(): Promise<string | null>;
  saveKey(key: string): Promise<void>;
}

/** AsyncStorage under AES-256-GCM. While the key is unreadable, no stored value is overwritten. */
export function createEncryptedStorage(keyStorage: KeyStorage): StateStorage {
  let pendingKey: Promise<AESEncryptionKey> | undefined;
  let lastWrite: Promise<void> = Promise.resolve();

  function getKey(): Promise<AESEncryptionKey> {
    pendingKey ??= loadOrCreateKey(keyStorage).catch((error: unknown) => {
      // Lets the next call load the key again.
      pendingKey = undefined;
      throw error;
    });
    return pendingKey;
  }

  // Encryption time depends on size, so an older write could otherwise finish after a newer one.
  function scheduleWrite(write: () => Promise<void>): Promise<void> {
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  }

  return {
    async getItem(name) {
      const [ciphertext, key] = await Promise.all([AsyncStorage.getItem(name), getKey()]);
      return ciphertext && decryptText(ciphertext, key);
    },
    setItem: (name, text) =>
      scheduleWrite(async () =>
        AsyncStorage.setItem(name, await encryptText(text, await getKey())),
      ),
    removeItem: (name) => scheduleWrite(() => AsyncStorage.removeItem(name)),
  };
}

async function loadOrCreateKey(keyStorage: KeyStorage): Promise<AESEncryptionKey> {
  const storedKey = await keyStorage.loadKey();
  if (storedKey) return AESEncryptionKey.import(storedKey, "hex");

  const key = await AESEncryptionKey.generate();
  await keyStorage.saveKey(await key.encoded("hex"));
  return key;
}

async function encryptText(text: string, key: AESEncryptionKey): Promise<string> {
  const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), key);
  return sealedData.combined("base64");
}

async function decryptText(ciphertext: string, key: AESEncryptionKey): Promise<string> {
  // Despite its declared type, `fromCombined` accepts no base64 text on Android.
  const bytes = Uint8Array.from(atob(ciphertext), (character) => character.charCodeAt(0));
  const sealedData = AESSealedData.fromCombined(bytes);
  const plaintext = await aesDecryptAsync(sealedData, key);
  // Before Android 10, `plaintext` ends with `tagSize` zero bytes, which `JSON.parse` rejects.
  const byteCount = bytes.length - sealedData.ivSize - sealedData.tagSize;
  return new TextDecoder().decode(plaintext.slice(0, byteCount));
}
