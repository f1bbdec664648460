import type { Page } from "@playwright/test";

import { API_URL } from "./environment";
import { getText } from "./locators";

declare global {
  interface Navigator {
    /** The Network Information API, which TypeScript's DOM types omit. */
    connection: EventTarget;
  }
}

const SERVER_ERROR = {
  code: "internal_error",
  message: "Something went wrong on our side. Try again in a moment.",
  field: null,
};

async function setOffline(page: Page, isOffline: boolean) {
  await page.context().setOffline(isOffline);
  await page.waitForFunction((isOffline) => navigator.onLine !== isOffline, isOffline);
  // NetInfo listens only for this event, which the emulation does not always fire.
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event("change")));
}

export async function goOffline(page: Page) {
  await setOffline(page, true);
  await getText(page, /^Offline – /).waitFor();
}

export function goOnline(page: Page) {
  return setOffline(page, false);
}

/** The preview loads its own files over the network, so only the API stays blocked meanwhile. */
export async function restartOffline(page: Page) {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await goOnline(page);
  await page.reload();
  await goOffline(page);
  await page.unroute(`${API_URL}/**`);
}

/**
 * Leaves the requests to `endpoint` pending, and returns a function that answers them with 500.
 * `endpoint` is an API path with `*` for an identifier, or a pattern for the URL.
 */
export async function suspendRequests(page: Page, endpoint: string | RegExp) {
  let failRequests: () => void;
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  const pattern =
    typeof endpoint === "string"
      ? new RegExp(`^${API_URL}${endpoint.replaceAll("*", "[0-9a-f-]{36}")}(\\?|$)`)
      : endpoint;
  await page.route(pattern, async (route) => {
    await failure;
    await route.fulfill({ status: 500, json: SERVER_ERROR });
  });
  return () => failRequests();
}
