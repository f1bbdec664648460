import type { Page } from "@playwright/test";

import type { GroupResponse } from "../../mobile/src/api/schema";
import { type Account, callApi, createPost } from "../support/api";
import { expect, test } from "../support/fixtures";
import { getButton, getText, openTab } from "../support/locators";
import { DAY_MS } from "../support/time";

test.use({ timezoneId: "UTC" });

async function openPrivateTimeSheet(page: Page) {
  await openTab(page, "Me");
  await openTab(page, "Private time");
}

function getPrivateTimeBadge(page: Page) {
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
  const tomorrow = new Date(Date.now() + DAY_MS).toISOString().slice(0, 10);

  await openPrivateTimeSheet(page);
  await getButton(page, "Choose a date and time").click();
  await page.getByLabel("Date and time").fill(`${tomorrow}T18:00`);
  await getButton(page, "Done").click();

  await expect(getText(page, /^Until .*18:00$/)).toBeVisible();
  await expect(getPrivateTimeBadge(managerPage)).toBeVisible();

  await createMention(manager, store, employee);

  await openTab(page, "Notifications");
  await expect(getText(page, "Maya Okafor mentioned you")).toBeVisible();
  expect(await listPushedTypes(employee)).toEqual([]);
});

test("a mention pushes while the user is working", async ({ store, manager, employee }) => {
  await createMention(manager, store, employee);

  expect(await listPushedTypes(employee)).toEqual(["mention"]);
});

test("a manager's reminder pushes during private time", async ({ store, manager, employee }) => {
  await callApi(employee, "PUT", "/me/status", { status: "private" });
  const post = await createPost(manager, store, { requiresConfirm: true });

  await callApi(manager, "POST", `/posts/${post.id}/reminders`, { userId: employee.id });

  expect(await listPushedTypes(employee)).toEqual(["reminder"]);
});

test.describe("in Berlin, on the evening before daylight saving time starts", () => {
  test.use({ timezoneId: "Europe/Berlin" });

  test("tomorrow morning is 07:00 in summer time", async ({ openApp, employee }) => {
    const page = await openApp(employee, (page) =>
      page.clock.setSystemTime("2027-03-27T22:00:00+01:00"),
    );
    await openPrivateTimeSheet(page);

    const request = page.waitForRequest("**/me/status");
    await getButton(page, /^Tomorrow morning/).click();

    expect((await request).postDataJSON().statusUntil).toBe("2027-03-28T05:00:00.000Z");
  });
});
