import type { Page } from "@playwright/test";

import { API_URL } from "./environment";
import { getText } from "./locators";

// The app throttles its writes of the cache.
const PERSISTENCE_TIME_MS = 2_000;

export async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await getText(page, /^Offline – /).waitFor();
}

export function goOnline(page: Page) {
  return page.context().setOffline(false);
}

/** The preview loads its own files over the network, so only the API stays blocked meanwhile. */
export async function restartOffline(page: Page) {
  await page.waitForTimeout(PERSISTENCE_TIME_MS);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await goOnline(page);
  await page.reload();
  await goOffline(page);
  await page.unroute(`${API_URL}/**`);
}
