import { resolve } from "node:path";

import type { Locator, Page } from "@playwright/test";

import { type Account, signInAs } from "./api";
import { expect } from "./fixtures";
import { getButton } from "./locators";

export const OUTPUT_DIRECTORY = resolve(__dirname, "../../../screenshots");
const IDLE_TIME_MS = 120;
const WIDE_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 640 };

// Each variant differs from the previous one in one setting, which minimizes rendering.
const VARIANTS = [
  { colorScheme: "light", viewport: WIDE_VIEWPORT },
  { colorScheme: "light", viewport: NARROW_VIEWPORT },
  { colorScheme: "dark", viewport: NARROW_VIEWPORT },
  { colorScheme: "dark", viewport: WIDE_VIEWPORT },
] as const;

/** Resolves when nothing but a spinner has changed in the document for `IDLE_TIME_MS`. */
function waitUntilIdle(page: Page) {
  return page.evaluate(async (idleTimeMs) => {
    let hasChanged = true;
    const observer = new MutationObserver((records) => {
      hasChanged ||= records.some(
        ({ target }) => !target.parentElement?.closest("[role=progressbar]"),
      );
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (hasChanged) {
      hasChanged = false;
      await new Promise(requestAnimationFrame);
      await new Promise((resolve) => setTimeout(resolve, idleTimeMs));
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, IDLE_TIME_MS);
}

async function applyVariant(page: Page, { colorScheme, viewport }: (typeof VARIANTS)[number]) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
}

/** Captures reduce motion, under which the group switcher is a sheet instead of the drawer. */
export function allowMotion(page: Page) {
  return page.emulateMedia({ reducedMotion: "no-preference" });
}

function getSkeleton(page: Page) {
  return page.getByRole("progressbar", { name: "Loading", exact: true }).first();
}

/** Saves the screen in each of `VARIANTS`, scrolled to `target`, then restores the first variant. */
async function captureVariants(page: Page, name: string, target?: Locator) {
  await page.mouse.move(0, 0);
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await waitUntilIdle(page);
    if (target) {
      await target.evaluate((element) => element.scrollIntoView({ block: "nearest" }));
      await waitUntilIdle(page);
    }
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${variant.colorScheme}-${variant.viewport.width}/${name}.png`,
      animations: "disabled",
      style: ".status-bar { display: none }",
    });
  }
  await applyVariant(page, VARIANTS[0]);
}

export async function waitUntilLoaded(page: Page) {
  await waitUntilIdle(page);
  await getSkeleton(page).waitFor({ state: "hidden" });
}

export async function captureScreen(page: Page, name: string, target?: Locator) {
  await waitUntilLoaded(page);
  await captureVariants(page, name, target);
}

export async function pressAndCapture(page: Page, buttonName: string | RegExp, name: string) {
  await getButton(page, buttonName).click();
  await captureScreen(page, name);
}

/** Captures the skeleton of a suspended query, then its error after `failRequests`. */
export async function captureFallbacks(page: Page, name: string, failRequests: () => void) {
  const firstSkeletonRow = getSkeleton(page).locator("> *").first();
  await captureVariants(page, `states/${name}-loading`, firstSkeletonRow);
  failRequests();
  await captureVariants(page, `states/${name}-error`, getButton(page, "Retry"));
}

export async function signInAsDemoUser(firstName: string) {
  let account: Account;
  // Another worker that signs in to the same account replaces this worker's code.
  await expect(async () => {
    account = await signInAs(`${firstName}@example.com`);
  }).toPass();
  return account;
}
