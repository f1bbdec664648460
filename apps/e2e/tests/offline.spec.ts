import { callApi, createPost } from "../support/api";
import { fillPost } from "../support/editor";
import { API_URL } from "../support/environment";
import { buildPhoto, pickFiles } from "../support/files";
import { expect, test } from "../support/fixtures";
import { getButton, getText, openPost } from "../support/locators";
import { goOffline, goOnline, restartOffline } from "../support/network";
import { waitUntilPersisted } from "../support/storage";

test("a queued post with a photo survives a restart offline", async ({
  openApp,
  store,
  employee,
}) => {
  const page = await openApp(employee);
  await getText(page, /^No posts yet/).waitFor();
  await goOffline(page);
  await fillPost(page, "Low on lids", "Two sleeves left.");
  await pickFiles(page, "Choose a photo", buildPhoto());
  await getText(page, "1 of 10").waitFor();
  await getButton(page, "Post").click();
  await waitUntilPersisted(page, "sendQueue", "Low on lids");
  await waitUntilPersisted(page, "offlineCache", "listPosts");
  await restartOffline(page);
  await getButton(page, "Outbox, 1 waiting").waitFor();

  await goOnline(page);

  await expect(getButton(page, "Outbox, All sent")).toBeVisible();
  const feed = await callApi(employee, "GET", `/groups/${store.id}/posts`);
  expect(feed.items).toMatchObject([{ title: "Low on lids", attachments: [{ kind: "image" }] }]);
});

test("a queued confirmation survives a restart offline", async ({
  openApp,
  store,
  manager,
  employee,
}) => {
  const post = await createPost(manager, store, { requiresConfirm: true });
  const page = await openApp(employee);
  await openPost(page, post.title);
  await goOffline(page);
  await getButton(page, "I confirmed").click();
  await waitUntilPersisted(page, "sendQueue", post.id);
  await waitUntilPersisted(page, "offlineCache", post.id);
  await restartOffline(page);
  await getButton(page, "Outbox, 1 waiting").waitFor();

  await goOnline(page);

  await expect(getButton(page, "Outbox, All sent")).toBeVisible();
  expect((await callApi(manager, "GET", `/posts/${post.id}`)).progress.confirmedCount).toBe(2);
});

test("a post whose response is lost is stored once", async ({ openApp, store, employee }) => {
  const page = await openApp(employee);
  await page.route(
    `${API_URL}/posts`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await fillPost(page, "Low on lids", "Two sleeves left.");
  const secondResponse = page.waitForResponse(`${API_URL}/posts`);

  await getButton(page, "Post").click();

  expect((await secondResponse).ok()).toBe(true);
  expect((await callApi(employee, "GET", `/groups/${store.id}/posts`)).items).toHaveLength(1);
});

test("a confirmation queued before an edit is marked so", async ({
  openApp,
  store,
  manager,
  employee,
}) => {
  const post = await createPost(manager, store, { requiresConfirm: true });
  const page = await openApp(employee);
  await openPost(page, post.title);
  await goOffline(page);
  await getButton(page, "I confirmed").click();
  await callApi(manager, "PATCH", `/posts/${post.id}`, { body: "It starts on Tuesday." });

  await goOnline(page);

  const managerPage = await openApp(manager);
  await openPost(managerPage, post.title);
  await expect(getText(managerPage, "Before the edit")).toBeVisible();
});
