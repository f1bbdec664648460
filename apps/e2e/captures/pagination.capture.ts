import { createPost } from "../support/api";
import { test } from "../support/fixtures";
import { getButton } from "../support/locators";
import { suspendRequests } from "../support/network";
import { buildTexts } from "../support/rooms";
import { captureScreen } from "../support/screenshots";

const PAGE_SIZE = 20;

test("the next page of a list", async ({ openApp, store, employee }) => {
  for (const title of buildTexts("Handover", PAGE_SIZE + 1)) {
    await createPost(employee, store, { title });
  }
  const page = await openApp(employee);
  const failRequests = await suspendRequests(page, /[?&]cursor=/);
  await page.getByRole("article").first().hover();
  await page.mouse.wheel(0, 10_000);
  // Each target is the footer, whose height keeps its content clear of the floating button.
  await captureScreen(page, "list-loading-more", page.getByLabel("Loading more").locator(".."));

  failRequests();
  await captureScreen(page, "list-load-more", getButton(page, "Load more").locator(".."));
});
