import type { ToneName } from "./themes";

const ACCENT_NAMES: ToneName[] = ["orange", "teal", "pink", "red", "blue", "violet", "green"];

/** Returns the same accent for the same `key` on every phone. */
export function pickAccent(key: string): ToneName {
  const checksum = [...key].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return ACCENT_NAMES[checksum % ACCENT_NAMES.length] ?? "slate";
}
