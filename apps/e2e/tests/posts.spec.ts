import { createPost } from "../support/api";
import { expect, test } from "../support/fixtures";
import { getButton, getField, getText, openPost, openTab } from "../support/locators";

test("an edit reaches a reader with its mark", async ({ openApp, store, manager, employee }) => {
  const post = await createPost(manager, store);
  const readerPage = await openApp(employee);
  const authorPage = await openApp(manager);
  await openPost(authorPage, post.title);

  await getButton(authorPage, "Post options").click();
  await getButton(authorPage, "Edit post").click();
  await getField(authorPage, "Post text").fill("The sheet is by the till.");
  await getButton(authorPage, "Save").click();

  await expect(readerPage.getByRole("article")).toContainText(/edited.*The sheet is by the till/);
});

test("a deleted post becomes a placeholder for a reader", async ({
  openApp,
  store,
  manager,
  employee,
}) => {
  const post = await createPost(manager, store);
  const readerPage = await openApp(employee);
  const authorPage = await openApp(manager);
  await openPost(authorPage, post.title);

  await getButton(authorPage, "Post options").click();
  await getButton(authorPage, "Delete post").click();
  await getButton(authorPage, "Delete for everyone").click();

  await expect(getText(readerPage, "This post was removed")).toBeVisible();
});

test("scrolling the feed loads older posts", async ({ openApp, store, employee }) => {
  for (let index = 0; index < 25; index++) {
    await createPost(employee, store, { title: `Handover ${index}` });
  }
  const page = await openApp(employee);
  await getText(page, "Handover 24").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getText(page, "Handover 0")).toBeVisible({ timeout: 500 });
  }).toPass();
});

test("a new post badges Home until it is seen", async ({ openApp, store, manager, employee }) => {
  const page = await openApp(employee);
  const homeTab = page.getByRole("tab", { name: /Home$/ });
  await openTab(page, "Tags");

  await createPost(manager, store);
  await expect(homeTab).toHaveAccessibleName(/1 new post/);
  await homeTab.click();

  await expect(homeTab).toHaveAccessibleName("Home");
  await expect(getText(page, /^New since/)).toBeVisible();
});
