import { openSwitcher } from "../support/admin";
import { createMember, createStore } from "../support/api";
import { expect, test } from "../support/fixtures";
import { getButton, getField, getText } from "../support/locators";

test("an employee creates a free group with someone from another store, who leaves it", async ({
  openApp,
  hqAdmin,
  employee,
}) => {
  const otherStore = await createStore(hqAdmin, "Old Town");
  const memberPage = await openApp(
    await createMember(hqAdmin, otherStore, "employee", "Lucía Vega"),
  );
  const ownerPage = await openApp(employee);

  await openSwitcher(ownerPage);
  await getButton(ownerPage, "New free group").click();
  await getField(ownerPage, "Group name").fill("Running club");
  await ownerPage.getByRole("searchbox", { name: "Search people" }).fill("lucia old");
  await ownerPage.getByRole("checkbox", { name: /^Lucía Vega/ }).click();
  await getButton(ownerPage, "Create").click();
  await expect(getText(ownerPage, "Free group · 2 members")).toBeVisible();

  await openSwitcher(memberPage);
  await getButton(memberPage, /^Running club/).click();
  await getButton(memberPage, "Group settings").click();
  await getButton(memberPage, "Leave group").click();
  await getButton(memberPage, "Leave").click();

  await expect(getButton(memberPage, "Old Town, switch group")).toBeVisible();
  await expect(getText(ownerPage, "Free group · 1 member")).toBeVisible();
});
