import { resolve } from "node:path";

import type { Page } from "@playwright/test";

import { type Account, signInAs } from "./api";
import { expect } from "./fixtures";

const OUTPUT_DIRECTORY = resolve(__dirname, "../../../screenshots");
const ANIMATION_TIME_MS = 500;
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

/** Saves the current screen in both color schemes at both widths, ending on light at 390 pt. */
export async function captureScreen(page: Page, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_TIME_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${colorScheme}-${viewport.width}/${name}.png`,
        style: ".status-bar { display: none }",
      });
    }
  }
}

export async function signInAsDemoUser(firstName: string) {
  let account: Account;
  // Another worker that signs in to the same account replaces this worker's code.
  await expect(async () => {
    account = await signInAs(`${firstName}@example.com`);
  }).toPass();
  return account;
}
