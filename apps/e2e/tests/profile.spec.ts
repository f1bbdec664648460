import { buildPhoto, pickFiles } from "../support/files";
import { expect, test } from "../support/fixtures";
import { getButton, getField, openTab } from "../support/locators";

test("a new name and photo reach a colleague's open team list", async ({
  openApp,
  manager,
  employee,
}) => {
  const managerPage = await openApp(manager);
  await getButton(managerPage, /^Team/).click();
  await getButton(managerPage, /^Ren Sato/).waitFor();
  const page = await openApp(employee);

  await openTab(page, "Me");
  await getButton(page, "Edit profile").click();
  await getField(page, "Your name").fill("佐藤 蓮");
  await getButton(page, "Add a photo").click();
  await pickFiles(page, "Choose a photo", buildPhoto());
  await getButton(page, "Change photo").waitFor();
  await getButton(page, "Save").click();

  await expect(getButton(managerPage, /^佐藤 蓮/).locator("img")).toBeVisible();
});
