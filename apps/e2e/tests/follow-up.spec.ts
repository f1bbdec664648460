import { readFile } from "node:fs/promises";

import { createMember, createPost } from "../support/api";
import { expect, test } from "../support/fixtures";
import { getButton, getText, openPost, openTab } from "../support/locators";

test("a reminder opens the post, and confirming clears it from Follow up", async ({
  openApp,
  store,
  manager,
  employee,
}) => {
  const post = await createPost(manager, store, { requiresConfirm: true });
  const employeePage = await openApp(employee);
  await openTab(employeePage, "Notifications");
  const managerPage = await openApp(manager);
  await getButton(managerPage, "Follow up, 1 post").click();
  await openPost(managerPage, post.title);

  await getButton(managerPage, "Remind 1 person").click();
  await expect(getText(managerPage, /^Last reminder at/)).toBeVisible();
  await getButton(managerPage, "Back").click();
  await expect(getText(managerPage, "Waiting on 1 person")).toBeVisible();
  await getButton(employeePage, /^Maya Okafor sent you a reminder/).click();
  await getButton(employeePage, "I confirmed").click();

  await expect(getText(managerPage, "Everyone is up to date")).toBeVisible();
});

test("a manager exports the confirmations", async ({ openApp, hqAdmin, store, manager }) => {
  await createMember(hqAdmin, store, "employee", "佐藤 蓮");
  const post = await createPost(manager, store, { requiresConfirm: true });
  const page = await openApp(manager);
  await openPost(page, post.title);
  await getButton(page, "Post options").click();
  const downloadEvent = page.waitForEvent("download");

  await getButton(page, /^Export confirmations/).click();

  const content = await readFile(await (await downloadEvent).path(), "utf8");
  expect(content).toMatch(/^\uFEFF"Group".*"佐藤 蓮","Harbor Street","Pending"/s);
});
