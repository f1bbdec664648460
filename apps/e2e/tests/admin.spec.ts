import type { Page } from "@playwright/test";

import { openAdmin } from "../support/admin";
import { callApi, createStore } from "../support/api";
import { expect, test } from "../support/fixtures";
import { getButton, getField, getText } from "../support/locators";
import { signUp } from "../support/signIn";

async function submitInvite(page: Page) {
  await getButton(page, "Create invite").click();
  await page.getByRole("img", { name: "QR code of the invite" }).waitFor();
  return getText(page, /^[A-Z\d]{4} [A-Z\d]{4}$/).innerText();
}

async function openStore(page: Page, name: RegExp) {
  await openAdmin(page);
  await getButton(page, /^Stores/).click();
  await getButton(page, name).click();
}

async function openMember(page: Page, name: RegExp) {
  await openAdmin(page);
  await getButton(page, /^Members/).click();
  await getButton(page, name).click();
}

test("a new organization gets a store, its manager and an employee by invites", async ({
  openApp,
}) => {
  const { output } = await callApi(null, "POST", "/dev/commands/create-organization", {
    name: "Fern Bakery",
  });
  const inviteCode = output.trim().split("\n").at(-1);

  const adminPage = await openApp();
  await signUp(adminPage, "Grace Kim", inviteCode);
  await getButton(adminPage, "Create a store").click();
  await getField(adminPage, "Store name").fill("Mill Lane");
  await getButton(adminPage, "Create store").click();
  await getButton(adminPage, "Invite its manager").click();
  const managerCode = await submitInvite(adminPage);

  const managerPage = await openApp();
  await signUp(managerPage, "Maya Okafor", managerCode);
  await expect(getText(adminPage, "This invite has been used")).toBeVisible();
  await openAdmin(managerPage);
  await getButton(managerPage, /^Invite codes/).click();
  await getButton(managerPage, "New invite").click();
  const employeeCode = await submitInvite(managerPage);

  const employeePage = await openApp();
  await employeePage.goto(`/invite/${employeeCode.replace(" ", "")}`);
  await signUp(employeePage, "Ren Sato");

  await expect(getButton(employeePage, "Mill Lane, switch group")).toBeVisible();
  await expect(getText(employeePage, "Your store · 2 members")).toBeVisible();
});

test("a transferred member's open app moves to the new store", async ({
  openApp,
  hqAdmin,
  employee,
}) => {
  await createStore(hqAdmin, "Old Town");
  const employeePage = await openApp(employee);
  const adminPage = await openApp(hqAdmin);

  await openMember(adminPage, /^Ren Sato/);
  await getButton(adminPage, "Transfer to another store").click();
  await getButton(adminPage, /^Old Town/).click();
  await getButton(adminPage, "Transfer").click();

  await expect(getText(adminPage, "Employee · Old Town")).toBeVisible();
  await expect(getButton(employeePage, "Old Town, switch group")).toBeVisible();
});

test("a deactivated member is signed out at once", async ({ openApp, manager, employee }) => {
  const employeePage = await openApp(employee);
  const managerPage = await openApp(manager);

  await openMember(managerPage, /^Ren Sato/);
  await getButton(managerPage, "Deactivate account").click();
  await getButton(managerPage, "Deactivate").click();

  await expect(getButton(managerPage, "Reactivate account")).toBeVisible();
  await expect(getButton(employeePage, "Send me a code")).toBeVisible();
});

test("an archived store leaves its members' open app", async ({ openApp, hqAdmin, employee }) => {
  const employeePage = await openApp(employee);
  const adminPage = await openApp(hqAdmin);
  await openStore(adminPage, /^Harbor Street/);

  await getButton(adminPage, "Archive store").click();
  await getButton(adminPage, "Archive").click();

  await expect(getText(employeePage, "Your store is archived")).toBeVisible();
});

test("a restored store returns to its members' open app", async ({
  openApp,
  hqAdmin,
  store,
  employee,
}) => {
  await callApi(hqAdmin, "PATCH", `/groups/${store.id}`, { archived: true });
  const employeePage = await openApp(employee);
  await getText(employeePage, "Your store is archived").waitFor();
  const adminPage = await openApp(hqAdmin);
  await openStore(adminPage, /^Harbor Street Archived/);

  await getButton(adminPage, "Restore").click();

  await expect(getButton(employeePage, "Harbor Street, switch group")).toBeVisible();
});
