import { openSwitcher } from "../support/admin";
import { callApi, createMember, createStore } from "../support/api";
import { expect, test } from "../support/fixtures";
import { getButton, getField, getText } from "../support/locators";

test("an employee creates a free group with someone from another store", async ({
  openApp,
  hqAdmin,
  employee,
}) => {
  const otherStore = await createStore(hqAdmin, "Old Town");
  const member = await createMember(hqAdmin, otherStore, "employee", "Lucía Vega");
  const memberPage = await openApp(member);
  await openSwitcher(memberPage);
  const ownerPage = await openApp(employee);
  await openSwitcher(ownerPage);

  await getButton(ownerPage, "New free group").click();
  await getField(ownerPage, "Group name").fill("Running club");
  await ownerPage.getByRole("searchbox", { name: "Search people" }).fill("lucia old");
  await ownerPage.getByRole("checkbox", { name: /^Lucía Vega/ }).click();
  await getButton(ownerPage, "Create").click();

  await expect(getText(ownerPage, "Free group · 2 members")).toBeVisible();
  await expect(getButton(memberPage, /^Running club/)).toBeVisible();
});

test("a member who leaves a free group returns to their store", async ({
  openApp,
  manager,
  employee,
}) => {
  const fields = { type: "free", name: "Running club", memberIds: [employee.id] };
  const group = await callApi(manager, "POST", "/groups", fields);
  const page = await openApp(employee);
  await openSwitcher(page);
  await getButton(page, /^Running club/).click();

  await getButton(page, "Group settings").click();
  await getButton(page, "Leave group").click();
  await getButton(page, "Leave").click();

  await expect(getButton(page, "Harbor Street, switch group")).toBeVisible();
  expect((await callApi(manager, "GET", `/groups/${group.id}`)).memberCount).toBe(1);
});
