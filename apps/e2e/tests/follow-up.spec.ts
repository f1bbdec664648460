import { callApi, createMember, createPost } from "../support/api";
import { downloadFile } from "../support/files";
import { expect, test } from "../support/fixtures";
import { getButton, getText, openPost, openTab } from "../support/locators";

test("a reminder's notice opens the post", async ({ openApp, store, manager, employee }) => {
  const post = await createPost(manager, store, { requiresConfirm: true });
  const employeePage = await openApp(employee);
  await openTab(employeePage, "Notifications");
  const managerPage = await openApp(manager);
  await getButton(managerPage, "Follow up, 1 post").click();
  await openPost(managerPage, post.title);

  await getButton(managerPage, "Remind 1 person").click();
  await getText(managerPage, /^Last reminder/).waitFor();
  await getButton(employeePage, /^Maya Okafor sent you a reminder/).click();

  await expect(getButton(employeePage, "I confirmed")).toBeVisible();
});

test("the last confirmation removes a post from Follow up", async ({
  openApp,
  store,
  manager,
  employee,
}) => {
  const post = await createPost(manager, store, { requiresConfirm: true });
  const page = await openApp(manager);
  await getButton(page, "Follow up, 1 post").click();
  await getText(page, "Waiting on 1 person").waitFor();

  await callApi(employee, "POST", `/posts/${post.id}/confirm`, {});

  await expect(getText(page, "Everyone is up to date")).toBeVisible();
});

test("a manager exports the confirmations", async ({ openApp, hqAdmin, store, manager }) => {
  await createMember(hqAdmin, store, "employee", "佐藤 蓮");
  const post = await createPost(manager, store, { requiresConfirm: true });
  const page = await openApp(manager);
  await openPost(page, post.title);
  await getButton(page, "Post options").click();

  const { buffer } = await downloadFile(getButton(page, /^Export confirmations/));

  expect(buffer.toString()).toMatch(/^\uFEFF"Group".*"佐藤 蓮","Harbor Street","Pending"/s);
});
