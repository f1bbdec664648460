import { readFileSync } from "node:fs";
import { resolve } from "node:path";

import type { Locator, Page } from "@playwright/test";

import { getButton } from "./locators";

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const PICTURE_DIRECTORY = resolve(__dirname, "../../server/dev/demo/pictures");

export function buildPhoto(name = "shelf.png", picture = "retail-shelf"): TestFile {
  const buffer = readFileSync(`${PICTURE_DIRECTORY}/${picture}.png`);
  return { name, mimeType: "image/png", buffer };
}

export function buildPdf(name = "menu.pdf", text = ""): TestFile {
  return { name, mimeType: "application/pdf", buffer: Buffer.from(`%PDF-1.4\n${text}`) };
}

/** Presses the button `buttonName` and answers the picker that it opens with `files`. */
export async function pickFiles(page: Page, buttonName: string, ...files: TestFile[]) {
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(files);
}

/** Presses `button`, and returns the download that stands in for the viewer or the share sheet. */
export async function downloadFile(button: Locator) {
  const pendingDownload = button.page().waitForEvent("download");
  await button.click();
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) };
}
