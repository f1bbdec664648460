import { buildPdf, buildPhoto, pickFiles } from "../support/files";
import { test } from "../support/fixtures";
import { getButton, getField, getText, openPost } from "../support/locators";
import { captureScreen, pressAndCapture } from "../support/screenshots";

const TITLE = "Winter drinks launch on Friday";
const DRINKS = buildPhoto("Winter drinks.png", "winter-drinks");
const SHELF = buildPhoto("Retail shelf.png");

test("a post with files", async ({ openApp, manager }) => {
  const page = await openApp(manager);
  await getButton(page, "Write a post").first().click();
  await getField(page, "Title").fill(TITLE);
  await getField(page, "Post text").fill("Here is how the counter and the shelf should look.");
  await pickFiles(page, "Choose a document", DRINKS, buildPdf("Allergen sheet.pdf"));
  await captureScreen(page, "editor-files");

  await pressAndCapture(page, "Add a photo or document", "editor-file-sources");

  await page.getByLabel("Dismiss").click({ position: { x: 10, y: 200 } });
  await page.getByRole("dialog").waitFor({ state: "detached" });
  const longName = "冬のドリンク レシピと盛り付けの手順（2027年1月 改訂版・全店舗共通）.pdf";
  await pickFiles(page, "Choose a document", SHELF, SHELF, DRINKS, SHELF, buildPdf(longName));
  await getText(page, "7 of 10").waitFor();
  await getButton(page, "Post").click();
  await getText(page, "All sent").waitFor();
  await captureScreen(page, "home-photos");

  await openPost(page, TITLE);
  await captureScreen(page, "post-files");

  await pressAndCapture(page, "Photo 1 of 5", "gallery");
});

test("a denied permission", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  await page.evaluate(() => localStorage.setItem("preview.deniesPhotoAccess", "true"));
  await getButton(page, "Write a post").first().click();
  await getField(page, "Title").fill(TITLE);
  await pressAndCapture(page, "Choose a photo", "permission-denied");

  await getButton(page, "Not now").click();
  await pressAndCapture(page, "Take a photo", "permission-denied-camera");
});
