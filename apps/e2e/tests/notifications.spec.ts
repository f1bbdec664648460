import { callApi, createPost } from "../support/api";
import { expect, test } from "../support/fixtures";
import { getButton, getField, getText, openPost, openTab } from "../support/locators";

test("an employee asks under a post and the manager is notified", async ({
  openApp,
  store,
  manager,
  employee,
}) => {
  const post = await createPost(manager, store);
  const managerPage = await openApp(manager);
  await openTab(managerPage, "Notifications");
  await getText(managerPage, "No notifications yet").waitFor();
  const page = await openApp(employee);

  await openPost(page, post.title);
  await getField(page, /comment/i).fill("Is the oat milk affected?");
  await getButton(page, /^Send/).click();

  await expect(managerPage.getByRole("tab", { name: /^1.*Notifications$/ })).toBeVisible();
  await getButton(managerPage, /^Ren Sato commented/).click();
  await expect(getText(managerPage, "Is the oat milk affected?")).toBeVisible();
});

test("a reminder opens its post, and confirming clears the post from Follow up", async ({
  openApp,
  store,
  manager,
  employee,
}) => {
  const post = await createPost(manager, store, { requiresConfirm: true });
  await callApi(manager, "POST", `/posts/${post.id}/reminders`, { userId: employee.id });
  const managerPage = await openApp(manager);
  await getButton(managerPage, /^Follow up/).click();
  await getText(managerPage, post.title).waitFor();
  const page = await openApp(employee);

  await openTab(page, "Notifications");
  await getButton(page, /^Maya Okafor sent you a reminder/).click();
  await getButton(page, "I confirmed").click();

  await expect(getText(managerPage, post.title)).toBeHidden();
});

test("a tap on a push opens its post", async ({ openApp, store, manager, employee }) => {
  const post = await createPost(manager, store, { requiresConfirm: true });
  const page = await openApp(employee);
  await openTab(page, "Me");

  await page.evaluate((detail) => dispatchEvent(new CustomEvent("preview:push-tap", { detail })), {
    type: "confirm_request",
    refId: post.id,
  });

  await expect(getButton(page, "I confirmed")).toBeVisible();
});

test("a link opens its post from a cold start", async ({ openApp, store, manager, employee }) => {
  const post = await createPost(manager, store, { requiresConfirm: true });
  const page = await openApp(employee);

  await page.goto(`/posts/${post.id}`);

  await expect(getButton(page, "I confirmed")).toBeVisible();
});
