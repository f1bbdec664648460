import type { Page } from "@playwright/test";

import { callApi, createComment, createPost, signInAs } from "../support/api";
import { expect, test } from "../support/fixtures";
import { getButton, getText, openPost, openTab } from "../support/locators";

async function deleteOwnData(page: Page) {
  await openTab(page, "Me");
  await getButton(page, "Delete my data").click();
  await getText(page, "What is deleted").waitFor();
  await getButton(page, "Delete my data").click();
  await getButton(page, "Delete permanently").click();
}

test("deletion signs out every phone", async ({ openApp, employee }) => {
  const otherPage = await openApp(await signInAs(employee.email));
  await getButton(otherPage, /^Team/).waitFor();
  const page = await openApp(employee);

  await deleteOwnData(page);

  await expect(getText(page, /^Your account is closed/)).toBeVisible();
  await expect(getButton(page, "Send me a code")).toBeVisible();
  await expect(getButton(otherPage, "Send me a code")).toBeVisible();
});

test("a colleague's open post loses the name and the comment", async ({
  openApp,
  store,
  manager,
  employee,
}) => {
  const post = await createPost(employee, store);
  const comment = await createComment(employee, post.id, "It's by the till.");
  const managerPage = await openApp(manager);
  await openPost(managerPage, post.title);
  await getText(managerPage, comment.text).waitFor();

  await deleteOwnData(await openApp(employee));

  await expect(getText(managerPage, comment.text)).toBeHidden();
  await expect(getText(managerPage, "Former member")).toBeVisible();
  await expect(managerPage.getByText("Ren Sato")).toHaveCount(0);
});

test("the last HQ admin is told to appoint another first", async ({ openApp, hqAdmin }) => {
  const page = await openApp(hqAdmin);

  await deleteOwnData(page);

  await expect(page.getByText("Make someone else an HQ admin first.")).toBeVisible();
  expect((await callApi(hqAdmin, "GET", "/me")).email).toBe(hqAdmin.email);
});
