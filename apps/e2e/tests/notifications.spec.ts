import { createPost } from "../support/api";
import { expect, test } from "../support/fixtures";
import { getButton, openTab } from "../support/locators";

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
