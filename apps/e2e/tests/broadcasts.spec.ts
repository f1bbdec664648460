import { randomUUID } from "node:crypto";

import { type Account, callApi, createMember, createStore } from "../support/api";
import { buildPhoto, downloadFile, pickFiles } from "../support/files";
import { expect, test } from "../support/fixtures";
import { getButton, getField, getText, openPost, openTab } from "../support/locators";

function createBroadcast(hqAdmin: Account) {
  const fields = { title: "Winter drinks", body: "From Friday.", requiresConfirm: true };
  return callApi(hqAdmin, "POST", "/broadcasts", { clientId: randomUUID(), ...fields });
}

test("check 5: an employee is not offered All stores", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  await getButton(page, "Write a post").click();

  await getButton(page, "Post to: Harbor Street").click();

  await expect(page.getByRole("dialog").getByRole("button")).toHaveText(["Harbor Street"]);
});

test("check 6: a photo broadcast and its notice reach 3 stores", async ({ openApp, hqAdmin }) => {
  const memberPages = [];
  for (const storeName of ["Airport", "Old Town", "Riverside"]) {
    const store = await createStore(hqAdmin, storeName);
    memberPages.push(await openApp(await createMember(hqAdmin, store, "employee", "Ren Sato")));
  }
  const hqPage = await openApp(hqAdmin);
  await getButton(hqPage, "Write a post").click();
  await getButton(hqPage, "Post to: Headquarters").click();
  await getButton(hqPage, "All stores").click();
  await getField(hqPage, "Title").fill("Winter drinks");
  await getField(hqPage, "Post text").fill("From Friday.");
  await pickFiles(hqPage, "Choose a photo", buildPhoto("drinks.png", "winter-drinks"));

  await getButton(hqPage, "Post").click();
  await expect(hqPage.getByRole("dialog")).toContainText("This reaches 3 people in 3 stores.");
  await getButton(hqPage, "Send").click();

  for (const page of memberPages) {
    const post = page.getByRole("article");
    await expect(post).toContainText(/To all stores.*Winter drinks/);
    await expect(post.locator("img").first()).not.toHaveJSProperty("naturalWidth", 0);
    await openTab(page, "Notifications");
    await expect(getText(page, "Headquarters posted to all stores")).toBeVisible();
  }
});

test("a confirmation updates the report without a reload", async ({
  openApp,
  hqAdmin,
  employee,
}) => {
  await createBroadcast(hqAdmin);
  const hqPage = await openApp(hqAdmin);
  await getButton(hqPage, "Broadcasts, 1 open").click();
  await getButton(hqPage, /^Winter drinks/).click();
  await expect(getText(hqPage, "0 of 1 store complete")).toBeVisible();
  const employeePage = await openApp(employee);
  await openPost(employeePage, "Winter drinks");

  await getButton(employeePage, "I confirmed").click();

  await expect(getText(hqPage, "1 of 1 store complete")).toBeVisible();
});

test("an edit from the report reaches a store", async ({ openApp, hqAdmin, employee }) => {
  await createBroadcast(hqAdmin);
  const employeePage = await openApp(employee);
  const hqPage = await openApp(hqAdmin);
  await getButton(hqPage, /^Broadcasts/).click();
  await getButton(hqPage, /^Winter drinks/).click();

  await getButton(hqPage, "Broadcast options").click();
  await getButton(hqPage, "Edit broadcast").click();
  await getField(hqPage, "Post text").fill("From Monday.");
  await getButton(hqPage, "Save").click();

  await expect(employeePage.getByRole("article")).toContainText("From Monday.");
});

test("the report exports every person", async ({ openApp, hqAdmin, store }) => {
  await createMember(hqAdmin, store, "employee", "Hana Mori");
  await createBroadcast(hqAdmin);
  const page = await openApp(hqAdmin);
  await getButton(page, /^Broadcasts/).click();
  await getButton(page, /^Winter drinks/).click();

  const { buffer } = await downloadFile(getButton(page, "Export confirmations"));

  expect(buffer.toString()).toContain("Hana Mori");
});
