import type { Page } from "@playwright/test";

import type { GroupResponse } from "../../mobile/src/api/schema";
import { type Account, callApi, createPost } from "../support/api";
import { expect, test } from "../support/fixtures";
import { getButton, getText, openTab } from "../support/locators";

const ONE_DAY_MS = 24 * 60 * 60 * 1000;

test.use({ timezoneId: "UTC" });

async function openPrivateTimeSheet(page: Page) {
  await openTab(page, "Me");
  await openTab(page, "Private time");
}

function getMoon(page: Page) {
  return page.getByRole("img", { name: "On private time" });
}

function createMention(author: Account, store: GroupResponse, mentioned: Account) {
  const fields = { body: "@Ren Sato can you open?", mentionedUserIds: [mentioned.id] };
  return createPost(author, store, fields);
}

async function listPushedTypes(account: Account) {
  const pushes: { type: string }[] = await callApi(null, "GET", `/dev/users/${account.id}/pushes`);
  return pushes.map((push) => push.type);
}

test("check 9: private time until 18:00 shows the badge to others and mutes a mention", async ({
  openApp,
  store,
  manager,
  employee,
}) => {
  await createPost(employee, store, { title: "Grinder 2 is coarse" });
  const managerPage = await openApp(manager);
  await getText(managerPage, "Grinder 2 is coarse").waitFor();
  const page = await openApp(employee);
  const tomorrow = new Date(Date.now() + ONE_DAY_MS).toISOString().slice(0, 10);

  await openPrivateTimeSheet(page);
  await getButton(page, "Choose a date and time").click();
  await page.getByLabel("Date and time").fill(`${tomorrow}T18:00`);
  await getButton(page, "Done").click();

  await expect(getText(page, "Until tomorrow, 18:00")).toBeVisible();
  await expect(getMoon(managerPage)).toBeVisible();

  await createMention(manager, store, employee);

  await openTab(page, "Notifications");
  await expect(getText(page, "Maya Okafor mentioned you")).toBeVisible();
  expect(await listPushedTypes(employee)).toEqual([]);
});

test("the same mention pushes while working", async ({ store, manager, employee }) => {
  await createMention(manager, store, employee);

  expect(await listPushedTypes(employee)).toEqual(["mention"]);
});

test("a manager's reminder pushes during private time", async ({ store, manager, employee }) => {
  await callApi(employee, "PUT", "/me/status", { status: "private" });
  const post = await createPost(manager, store, { requiresConfirm: true });

  await callApi(manager, "POST", `/posts/${post.id}/reminders`, { userId: employee.id });

  expect(await listPushedTypes(employee)).toEqual(["reminder"]);
});

test("the moon disappears at the end time", async ({ openApp, manager, employee }) => {
  const page = await openApp(manager);
  await getButton(page, /^Team/).click();
  await getText(page, "Ren Sato").waitFor();

  const statusUntil = new Date(Date.now() + 5_000);
  await callApi(employee, "PUT", "/me/status", { status: "private", statusUntil });

  await expect(getMoon(page)).toBeVisible();
  await expect(getMoon(page)).toBeHidden();
});

test.describe("in Berlin, on the night that the clocks go forward", () => {
  test.use({ timezoneId: "Europe/Berlin" });

  test("tomorrow morning is 07:00 in summer time", async ({ openApp, employee }) => {
    const page = await openApp(employee);
    await page.clock.setSystemTime("2027-03-27T22:00:00+01:00");
    await page.reload();
    await openPrivateTimeSheet(page);

    const request = page.waitForRequest("**/me/status");
    await getButton(page, /^Tomorrow morning/).click();

    expect((await request).postDataJSON().statusUntil).toBe("2027-03-28T05:00:00.000Z");
  });
});
