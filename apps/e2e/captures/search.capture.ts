import { test } from "../support/fixtures";
import { getButton, getText, openTab } from "../support/locators";
import { captureScreen, pressAndCapture, signInAsDemoUser } from "../support/screenshots";

test("tags", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"));
  await openTab(page, "Tags");
  await captureScreen(page, "tags");

  await pressAndCapture(page, /^Handover/, "tag-feed");
});

test("a group without tags", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  await openTab(page, "Tags");
  await captureScreen(page, "tags-empty");
});

test("search", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"));
  await pressAndCapture(page, "Search posts and files", "search");

  await page.getByRole("searchbox").fill("sheet");
  await page.getByRole("article").first().waitFor();
  await captureScreen(page, "search-results");

  await pressAndCapture(page, "Tag", "search-tag-filter");

  await getButton(page, /^Handover/).click();
  await getText(page, "No results").waitFor();
  await captureScreen(page, "search-no-results");
});
