import type { Page } from "@playwright/test";

import { API_URL } from "../support/environment";
import { buildPdf, buildPhoto, pickFiles } from "../support/files";
import { expect, test } from "../support/fixtures";
import { getButton, getField, getText, openPost } from "../support/locators";
import { captureScreen, pressAndCapture } from "../support/screenshots";

const TITLE = "The retail shelf is ready";
const PHOTO = buildPhoto("Retail shelf.png");
// Large enough for the browser to report progress in small increments.
const PADDED_SIZE_BYTES = 1_000_000;
const UPLOAD_DURATION_SECONDS = 40;

async function postFiles(page: Page, photo = PHOTO) {
  await getButton(page, "Write a post").first().click();
  await getField(page, "Title").fill(TITLE);
  await getField(page, "Post text").fill("Please keep it like this until Friday.");
  await pickFiles(page, "Choose a document", photo, buildPdf("Price list.pdf"));
  await getText(page, "2 of 10").waitFor();
  await getButton(page, "Post").click();
}

test("an upload in progress", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  // An intercepted request reports no progress, so the upload is throttled instead.
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Network.emulateNetworkConditions", {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: PADDED_SIZE_BYTES / UPLOAD_DURATION_SECONDS,
  });
  await postFiles(page, { ...PHOTO, buffer: Buffer.concat([PHOTO.buffer], PADDED_SIZE_BYTES) });
  const progressBar = page.getByRole("progressbar", { name: `Sending ${PHOTO.name}` });
  await expect(progressBar).toHaveAttribute("aria-valuenow", /^[2-9]\d$/);
  await captureScreen(page, "home-uploading");

  await pressAndCapture(page, /^Outbox/, "outbox-uploading");
});

test("a refused upload", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  const truncatedPhoto = { ...PHOTO, buffer: PHOTO.buffer.subarray(0, -100) };
  await postFiles(page, truncatedPhoto);
  await getButton(page, "Outbox, 1 not sent").waitFor();
  await getText(page, /^Couldn't send/).waitFor({ state: "hidden" });
  await captureScreen(page, "home-upload-failed");

  await getButton(page, /^Outbox/).click();
  await captureScreen(page, "outbox-upload-failed", getText(page, "Failed"));
});

test("a photo that fails to load", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  await page.route(`${API_URL}/attachments/**`, (route) => route.abort());
  await postFiles(page);
  await page.getByRole("link", { name: TITLE }).waitFor();
  await captureScreen(page, "home-thumbnail-error");

  await openPost(page, TITLE);
  await captureScreen(page, "post-thumbnail-error");

  await getButton(page, "Photo").click();
  await getText(page, "This photo didn't load. Open it again.").waitFor();
  await captureScreen(page, "gallery-error");
});
