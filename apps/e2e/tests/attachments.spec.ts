import type { Page } from "@playwright/test";

import { fillPost } from "../support/editor";
import { API_URL } from "../support/environment";
import { buildPdf, buildPhoto, downloadFile, pickFiles, type TestFile } from "../support/files";
import { expect, test } from "../support/fixtures";
import { getButton, getText, openPost } from "../support/locators";

const TITLE = "Shelf plan";
const PHOTO_WIDTH = 1200;

async function publishFiles(page: Page, ...files: TestFile[]) {
  await fillPost(page, TITLE, "Please copy this layout.");
  await pickFiles(page, "Choose a document", ...files);
  await getText(page, `${files.length} of 10`).waitFor();
  const response = page.waitForResponse(`${API_URL}/posts`);
  await getButton(page, "Post").click();
  await response;
  await getText(page, "All sent").waitFor();
}

/** Publishes two photos and opens the first. */
async function openGallery(page: Page) {
  await publishFiles(page, buildPhoto("left.png"), buildPhoto("right.png"));
  await getButton(page, "Photo 1 of 2").click();
  await getText(page, "1 of 2").waitFor();
}

test("check 11: a 30 MB image shows a size error and nothing uploads", async ({
  openApp,
  employee,
}) => {
  const page = await openApp(employee);
  const requestUrls: string[] = [];
  page.on("request", (request) => requestUrls.push(request.url()));
  await getButton(page, "Write a post").first().click();

  await pickFiles(page, "Choose a photo", { ...buildPhoto(), buffer: Buffer.alloc(30 * 2 ** 20) });

  await expect(getText(page, "This photo is too large (30 MB). The limit is 10 MB.")).toBeVisible();
  await expect(getText(page, "0 of 10")).toBeVisible();
  expect(requestUrls.filter((url) => url.includes("/attachments"))).toEqual([]);
});

test("two documents with one Japanese name each open their own bytes", async ({
  openApp,
  manager,
  employee,
}) => {
  const documents = [buildPdf("勤務表.pdf", "first"), buildPdf("勤務表.pdf", "second")];
  await publishFiles(await openApp(manager), ...documents);
  const page = await openApp(employee);
  await openPost(page, TITLE);

  for (const [index, { name, buffer }] of documents.entries()) {
    expect(await downloadFile(getButton(page, /^勤務表/).nth(index))).toEqual({ name, buffer });
  }
});

test("a swipe in the gallery shows the next photo at full size", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  await openGallery(page);

  await page.mouse.move(360, 420);
  await page.mouse.down();
  await page.mouse.move(20, 420, { steps: 10 });
  await page.mouse.up();

  const photo = page.getByRole("img", { name: "right.png" });
  await expect(getText(page, "2 of 2")).toBeVisible();
  await expect(photo.locator("img").last()).toHaveJSProperty("naturalWidth", PHOTO_WIDTH);
});

test("the gallery's button shows the next photo", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  await openGallery(page);

  await getButton(page, "Next photo").click();

  await expect(getText(page, "2 of 2")).toBeVisible();
});

test("a double tap in the gallery zooms in", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  await openGallery(page);
  const photo = page.getByRole("img", { name: "left.png" });
  await expect(photo.locator("img").last()).toHaveJSProperty("naturalWidth", PHOTO_WIDTH);

  // The gallery's gesture layer covers the photo.
  await photo.dblclick({ force: true });

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(600);
});

test("an author replaces the file of a post", async ({ openApp, manager }) => {
  const page = await openApp(manager);
  await publishFiles(page, buildPdf("old.pdf"));
  await openPost(page, TITLE);
  await getButton(page, "Post options").click();
  await getButton(page, "Edit post").click();

  await getButton(page, "Remove old.pdf").click();
  await pickFiles(page, "Choose a document", buildPdf("new.pdf"));
  await getButton(page, "Remove new.pdf").waitFor();
  await getButton(page, "Save").click();

  await expect(getButton(page, /^new\.pdf/)).toBeVisible();
  await expect(getButton(page, /^old\.pdf/)).toBeHidden();
});
