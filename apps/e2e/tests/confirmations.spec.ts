import { createPost } from "../support/api";
import { fillPost } from "../support/editor";
import { expect, test } from "../support/fixtures";
import { getButton, getField, getText, openPost, openTab } from "../support/locators";

test("check 2: a post that requires confirmation is pinned, and its tags count it", async ({
  openApp,
  manager,
  employee,
}) => {
  const employeePage = await openApp(employee);
  const managerPage = await openApp(manager);

  await fillPost(managerPage, "New allergen sheet", "Read it before your next shift.");
  for (const tagName of ["Safety", "Menu"]) {
    await getButton(managerPage, "Add tag").click();
    await getField(managerPage, "Find or create a tag").fill(tagName);
    await getButton(managerPage, `Create “${tagName}”`).click();
  }
  await managerPage.getByRole("switch", { name: "Require confirmation" }).click();
  await getButton(managerPage, "Post").click();

  await expect(employeePage.getByRole("article")).toContainText(
    /Please confirm.*New allergen sheet/,
  );
  await openTab(employeePage, "Tags");
  await expect(getButton(employeePage, "Menu, 1 post")).toBeVisible();
  await expect(getButton(employeePage, "Safety, 1 post")).toBeVisible();
});

test("check 3: a confirmation updates the manager's rate without a reload", async ({
  openApp,
  store,
  manager,
  employee,
}) => {
  const post = await createPost(manager, store, { requiresConfirm: true });
  const managerPage = await openApp(manager);
  await openPost(managerPage, post.title);
  await expect(managerPage.getByRole("list", { name: "Pending members" })).toContainText(
    "Ren Sato",
  );
  const employeePage = await openApp(employee);
  await openPost(employeePage, post.title);

  await getButton(employeePage, "I confirmed").click();

  await expect(getButton(employeePage, "I confirmed")).toBeDisabled();
  await expect(getText(managerPage, "100%")).toBeVisible();
  await expect(managerPage.getByRole("list", { name: "Confirmed members" })).toContainText(
    "Ren Sato",
  );
});
