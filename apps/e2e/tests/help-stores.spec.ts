import type { Page } from "@playwright/test";

import { openAdmin, openSwitcher, readHelpCode } from "../support/admin";
import { type Account, callApi, createMember, createPost, createStore } from "../support/api";
import { test as baseTest, expect } from "../support/fixtures";
import { getButton, getField, getText, openTab } from "../support/locators";
import { goOffline } from "../support/network";
import { DAY_MS } from "../support/time";

// The server's clock is real, so a test of its expiry waits this long.
const SHORT_MEMBERSHIP_MS = 10_000;
const PENDING_STORE_ROW = "Harbor Street Waiting for approval";
const HELP_STORE_ROW = /^Harbor Street Until/;

/** `helperPage` belongs to an employee of Old Town, who has just asked to help at `store`. */
const test = baseTest.extend<{ helperPage: Page }>({
  helperPage: async ({ openApp, hqAdmin, store, manager }, use) => {
    const homeStore = await createStore(hqAdmin, "Old Town");
    const page = await openApp(await createMember(hqAdmin, homeStore, "employee", "Jonas Lind"));
    await openTab(page, "Me");
    await getButton(page, "Join a help store").click();
    await getField(page, "Help code").fill((await readHelpCode(manager, store)).toLowerCase());
    await getButton(page, "Ask to join").click();
    await getText(page, "Waiting for Harbor Street").waitFor();
    await use(page);
  },
});

async function listHelpMemberships(manager: Account) {
  return (await callApi(manager, "GET", "/help-memberships")).items;
}

async function approveRequest(manager: Account, durationMs: number) {
  const [request] = await listHelpMemberships(manager);
  const expiresAt = new Date(Date.now() + durationMs);
  await callApi(manager, "POST", `/help-memberships/${request.id}/approve`, { expiresAt });
}

async function returnToSwitcher(page: Page) {
  await getButton(page, "Done").click();
  await openTab(page, "Home");
  await openSwitcher(page);
}

test("check 8: a help store appears in the switcher once its manager approves", async ({
  openApp,
  helperPage,
  manager,
}) => {
  await returnToSwitcher(helperPage);
  await expect(getButton(helperPage, PENDING_STORE_ROW)).toBeVisible();

  const managerPage = await openApp(manager);
  await openTab(managerPage, "Notifications");
  await getText(managerPage, "Jonas Lind").click();
  await getButton(managerPage, "Approve").click();

  await expect(getButton(helperPage, HELP_STORE_ROW)).toBeVisible();
});

test("check 8: the help store disappears after expiresAt, with no worker running", async ({
  helperPage,
  manager,
}) => {
  await returnToSwitcher(helperPage);

  await approveRequest(manager, SHORT_MEMBERSHIP_MS);

  await expect(getButton(helperPage, HELP_STORE_ROW)).toBeVisible();
  await expect(getButton(helperPage, HELP_STORE_ROW)).toBeHidden({
    timeout: 3 * SHORT_MEMBERSHIP_MS,
  });
  await expect(getButton(helperPage, /^Old Town 1 member/)).toBeVisible();
});

test("a helper withdraws a request", async ({ helperPage, manager }) => {
  await getButton(helperPage, "Withdraw request").click();
  await getButton(helperPage, "Withdraw").click();

  await expect.poll(() => listHelpMemberships(manager)).toEqual([]);
});

test("a declined request leaves the helper's switcher", async ({
  openApp,
  helperPage,
  manager,
}) => {
  await returnToSwitcher(helperPage);
  await getButton(helperPage, PENDING_STORE_ROW).waitFor();
  const managerPage = await openApp(manager);
  await openAdmin(managerPage);
  await getButton(managerPage, /^Help approvals/).click();

  await getButton(managerPage, "Decline").click();
  await getButton(managerPage, "Decline request").click();

  await expect(getButton(helperPage, PENDING_STORE_ROW)).toBeHidden();
});

test("a help store and its posts expire while the phone is offline", async ({
  helperPage,
  manager,
  store,
}) => {
  await createPost(manager, store, { title: "Door code" });
  await approveRequest(manager, DAY_MS);
  await getButton(helperPage, "See its posts").click();
  await getText(helperPage, "Door code").waitFor();
  await goOffline(helperPage);

  await helperPage.clock.setSystemTime(Date.now() + 2 * DAY_MS);

  await expect(getButton(helperPage, "Old Town, switch group")).toBeVisible();
  await expect(helperPage.getByText("Door code")).toHaveCount(0);
});

test("a helper's open feed closes when the manager ends the help", async ({
  openApp,
  helperPage,
  manager,
}) => {
  await approveRequest(manager, DAY_MS);
  await getButton(helperPage, "See its posts").click();
  await getButton(helperPage, "Harbor Street, switch group").waitFor();

  const managerPage = await openApp(manager);
  await openAdmin(managerPage);
  await getButton(managerPage, "Help approvals").click();
  await getButton(managerPage, "End").click();
  await getButton(managerPage, "End now").click();

  await expect(getButton(helperPage, "Old Town, switch group")).toBeVisible();
});
