import { callApi, createComment, createPost } from "../support/api";
import { expect, test } from "../support/fixtures";
import { getButton, getField, getText, openPost, openTab } from "../support/locators";

const QUESTION = "Does this affect the sugar-free one?";

test("a comment's notice opens a long post at the comment", async ({
  openApp,
  store,
  manager,
  employee,
}) => {
  const body = "A line of a long post.\n".repeat(40);
  const post = await createPost(manager, store, { body, requiresConfirm: true });
  const managerPage = await openApp(manager);
  await openTab(managerPage, "Notifications");
  const employeePage = await openApp(employee);
  await openPost(employeePage, post.title);

  await getField(employeePage, "Your comment").fill(QUESTION);
  await getButton(employeePage, "Send comment").click();

  await expect(managerPage.getByRole("tab", { name: /^1.*Notifications$/ })).toBeVisible();
  await getButton(managerPage, /^Ren Sato commented/).click();
  await expect(getText(managerPage, QUESTION)).toBeInViewport();
});

test("a deleted comment disappears without a reload", async ({
  openApp,
  store,
  manager,
  employee,
}) => {
  const post = await createPost(manager, store);
  const page = await openApp(manager);
  await openPost(page, post.title);
  await getField(page, "Your comment").waitFor();
  const comment = await createComment(employee, post.id, QUESTION);
  await getText(page, QUESTION).waitFor();

  await callApi(employee, "DELETE", `/comments/${comment.id}`);

  await expect(getText(page, QUESTION)).toBeHidden();
});

test("typing continues after a mention in the middle of a text", async ({
  openApp,
  store,
  manager,
  employee,
}) => {
  const post = await createPost(manager, store);
  const page = await openApp(employee);
  await openPost(page, post.title);
  const field = getField(page, "Your comment");
  await field.fill("help?");
  await field.press("Home");
  await field.pressSequentially("@ma");

  await getButton(page, "Mention Maya Okafor").click();
  await page.keyboard.type("can you ");

  await expect(field).toHaveValue("@Maya Okafor can you help?");
});

test("a mention opens the person's profile", async ({ openApp, store, manager, employee }) => {
  const fields = { body: "@Ren Sato opens tomorrow.", mentionedUserIds: [employee.id] };
  const post = await createPost(manager, store, fields);
  const page = await openApp(manager);
  await openPost(page, post.title);

  await page.getByRole("link", { name: "@Ren Sato" }).click();

  await expect(page.getByRole("dialog")).toContainText("Employee · Harbor Street");
});
