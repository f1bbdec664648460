import { readFileSync } from "node:fs";
import { resolve } from "node:path";

import type { Page } from "@playwright/test";

import { getButton } from "./locators";

const PICTURE_DIRECTORY = resolve(__dirname, "../../server/dev/demo/pictures");

export function buildPhoto(name = "shelf.png", picture = "retail-shelf") {
  const buffer = readFileSync(`${PICTURE_DIRECTORY}/${picture}.png`);
  return { name, mimeType: "image/png", buffer };
}

export function buildPdf(name = "menu.pdf", text = "") {
  return { name, mimeType: "application/pdf", buffer: Buffer.from(`%PDF-1.4\n${text}`) };
}

/** Presses the button `buttonName` and answers the picker that it opens with `files`. */
export async function pickFiles(
  page: Page,
  buttonName: string,
  ...files: ReturnType<typeof buildPdf>[]
) {
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(files);
}
