import { createPost } from "../support/api";
import { test } from "../support/fixtures";
import { getButton, getField, getText, openPost } from "../support/locators";
import {
  allowMotion,
  captureScreen,
  pressAndCapture,
  signInAsDemoUser,
} from "../support/screenshots";

const POST_TITLE = "New allergen sheet starts Monday";

test("an employee's feed", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"));
  await getText(page, POST_TITLE).waitFor();
  await captureScreen(page, "home");

  await pressAndCapture(page, /^To confirm/, "to-confirm");

  await openPost(page, POST_TITLE);
  await captureScreen(page, "post-employee");
});

test("the group switcher", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"), allowMotion);
  await pressAndCapture(page, "Harbor Street, switch group", "group-switcher");
});

test("the group switcher with reduced motion", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"));
  await pressAndCapture(page, "Harbor Street, switch group", "group-switcher-sheet");
});

test("a manager's post", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("maya"));
  await getText(page, POST_TITLE).waitFor();
  await captureScreen(page, "home-manager");

  await openPost(page, POST_TITLE);
  await captureScreen(page, "post-manager");

  await pressAndCapture(page, "Post options", "post-menu");

  await pressAndCapture(page, "Delete post", "post-delete");
});

test("the editor", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("maya"));
  await getButton(page, "Write a post").click();
  await getField(page, "Title").fill(POST_TITLE);
  await getField(page, "Post text").fill(
    "The hazelnut syrup now contains milk. Please read the new sheet.",
  );
  await getButton(page, "Add tag").click();
  await captureScreen(page, "editor-tags", getButton(page, "Safety"));

  await getButton(page, "Safety").click();
  await page.getByRole("switch").click();
  await pressAndCapture(page, /^Confirm by/, "editor-due-time");

  await getButton(page, "Done").click();
  await captureScreen(page, "editor", getButton(page, /^Confirm by/));
});

test("an empty feed", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  await getText(page, /^No posts yet/).waitFor();
  await captureScreen(page, "home-empty");
});

test("an incomplete post", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  await getText(page, /^No posts yet/).waitFor();
  await getButton(page, "Write a post").click();
  await pressAndCapture(page, "Post", "editor-errors");
});

test("a post that everyone has confirmed", async ({ openApp, store, manager, employee }) => {
  const post = await createPost(manager, store, { requiresConfirm: true });
  const employeePage = await openApp(employee);
  await openPost(employeePage, post.title);
  await getButton(employeePage, "I confirmed").click();
  await getText(employeePage, /^Confirmed today/).waitFor();
  await captureScreen(employeePage, "post-confirmed");

  const managerPage = await openApp(manager);
  await openPost(managerPage, post.title);
  await captureScreen(managerPage, "post-complete");

  await getButton(managerPage, "Post options").click();
  await getButton(managerPage, "Delete post").click();
  await getButton(managerPage, "Delete for everyone").click();
  await getText(managerPage, "Post deleted").waitFor();
  await captureScreen(managerPage, "toast");
});
