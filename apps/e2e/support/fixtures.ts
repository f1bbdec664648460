import {
  test as baseTest,
  type BrowserContext,
  type ConsoleMessage,
  expect,
  type Page,
} from "@playwright/test";

import type { GroupResponse } from "../../mobile/src/api/schema";
import { type Account, createHqAdmin, createMember, createStore } from "./api";
import { API_URL, PREVIEW_URL } from "./environment";

interface Fixtures {
  hqAdmin: Account;
  store: GroupResponse;
  manager: Account;
  employee: Account;
  /** Opens the app in a new browser context, signed in as `account` if one is given. */
  openApp: (account?: Account, beforeLoad?: (page: Page) => Promise<void>) => Promise<Page>;
}

// Libraries request the native animation driver, which a phone has and a browser lacks.
const NATIVE_DRIVER_WARNING = "Animated: `useNativeDriver` is not supported";

/** Excludes the browser's own reports of failed requests, which have no arguments. */
function isAppErrorOrWarning(message: ConsoleMessage) {
  if (message.text().startsWith(NATIVE_DRIVER_WARNING)) return false;
  return ["error", "warning"].includes(message.type()) && message.args().length > 0;
}

/** Each test has its own organization, and fails on any error or warning from the app. */
export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  hqAdmin: async ({}, use) => use(await createHqAdmin()),
  store: async ({ hqAdmin }, use) => use(await createStore(hqAdmin, "Harbor Street")),
  manager: async ({ hqAdmin, store }, use) =>
    use(await createMember(hqAdmin, store, "manager", "Maya Okafor")),
  employee: async ({ hqAdmin, store }, use) =>
    use(await createMember(hqAdmin, store, "employee", "Ren Sato")),

  openApp: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const appErrors: string[] = [];

    await use(async (account, beforeLoad) => {
      const localStorage = [
        { name: "preview.apiUrl", value: API_URL },
        { name: "preview.tokens", value: JSON.stringify(account?.tokens ?? null) },
      ];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on("pageerror", (error) => appErrors.push(error.stack ?? error.message));
      page.on("console", (message) => {
        if (isAppErrorOrWarning(message)) appErrors.push(message.text());
      });
      await beforeLoad?.(page);
      await page.goto("/");
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(appErrors).toEqual([]);
  },
});

export { expect };
