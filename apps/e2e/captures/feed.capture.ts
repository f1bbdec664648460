import { test } from "../support/fixtures";
import { getButton, getField, getText, openPost } from "../support/locators";
import { captureScreen, signInAsDemoUser } from "../support/screenshots";

const POST_TITLE = "New allergen sheet starts Monday";

test("an employee's feed", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"));
  await getText(page, POST_TITLE).waitFor();
  await captureScreen(page, "home");

  await getButton(page, /^To confirm/).click();
  await captureScreen(page, "to-confirm");

  await openPost(page, POST_TITLE);
  await captureScreen(page, "post-employee");
});

test("the group switcher", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"));
  await getButton(page, "Harbor Street, switch group").click();
  await captureScreen(page, "group-switcher");
});

test("a manager's post", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("maya"));
  await getText(page, POST_TITLE).waitFor();
  await captureScreen(page, "home-manager");

  await openPost(page, POST_TITLE);
  await captureScreen(page, "post-manager");

  await getButton(page, "Post options").click();
  await captureScreen(page, "post-menu");

  await getButton(page, "Delete post").click();
  await captureScreen(page, "post-delete");
});

test("the editor", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("maya"));
  await getButton(page, "Write a post").click();
  await getField(page, "Title").fill(POST_TITLE);
  await getField(page, "Post text").fill(
    "The hazelnut syrup now contains milk. Please read the new sheet.",
  );
  await getButton(page, "Add tag").click();
  await captureScreen(page, "editor-tags");

  await getButton(page, "Safety").click();
  await page.getByRole("switch").click();
  await getButton(page, /^Confirm by/).click();
  await captureScreen(page, "editor-due-time");

  await getButton(page, "Done").click();
  await captureScreen(page, "editor");
});

test("an empty feed", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  await getText(page, /^No posts yet/).waitFor();
  await captureScreen(page, "home-empty");
});
