import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

// In order of preference. The full browser spends a second of CPU on the toolbar of each context.
const CHROMIUM_COMMANDS = ["chromium-headless-shell", "chromium", "chromium-browser"];

export function findChromiumPath() {
  const directories = (process.env.PATH ?? "").split(delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => join(directory, command)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
}
