import type { Page } from "@playwright/test";

import { createMember } from "../support/api";
import { test as baseTest, expect } from "../support/fixtures";
import { getButton, getField, getText, openTab } from "../support/locators";
import { createRoom, openRoom } from "../support/rooms";

interface RoomPages {
  /** Ren's app, on the details of a room that Ren created with Maya and Tom. */
  creatorPage: Page;
  /** Maya's app, in that room. */
  memberPage: Page;
}

const test = baseTest.extend<RoomPages>({
  creatorPage: async ({ openApp, employee }, use) => {
    const page = await openApp(employee);
    await openRoom(page);
    await getButton(page, "Room details").click();
    await use(page);
  },
  memberPage: async ({ openApp, manager }, use) => {
    const page = await openApp(manager);
    await openRoom(page);
    await getText(page, "3 members").waitFor();
    await use(page);
  },
});

test.beforeEach(async ({ hqAdmin, store, employee, manager }) => {
  await createRoom(employee, manager, await createMember(hqAdmin, store, "employee", "Tom Becker"));
});

test("a member sees the room's new name at once", async ({ creatorPage, memberPage }) => {
  await getButton(creatorPage, "Rename room").click();
  await getField(creatorPage, /^Room name/).fill("Market crew");
  await getButton(creatorPage, "Save").click();

  await expect(getText(memberPage, "Market crew")).toBeVisible();
  await expect(getText(memberPage, "Ren renamed the room")).toBeVisible();
});

test("a member sees who the creator added", async ({ creatorPage, memberPage, hqAdmin, store }) => {
  await createMember(hqAdmin, store, "employee", "Hana Mori");

  await getButton(creatorPage, "Add people").click();
  await creatorPage.getByRole("checkbox", { name: /Hana Mori/ }).click();
  await getButton(creatorPage, "Add 1").click();

  await expect(getText(memberPage, "Ren added Hana")).toBeVisible();
  await expect(getText(memberPage, "4 members")).toBeVisible();
});

test("a member sees who the creator removed", async ({ creatorPage, memberPage }) => {
  await getButton(creatorPage, "Remove Tom Becker").click();
  await getButton(creatorPage, "Remove").click();

  await expect(getText(memberPage, "Ren removed Tom")).toBeVisible();
});

test("the creator leaves the room to its members", async ({ creatorPage, memberPage }) => {
  await getButton(creatorPage, "Leave room").click();
  await getButton(creatorPage, "Leave").click();

  await expect(getText(creatorPage, "Start a room with your teammates")).toBeVisible();
  await expect(getText(memberPage, "Ren left")).toBeVisible();
});

test("a muted room is marked in the list", async ({ creatorPage }) => {
  const response = creatorPage.waitForResponse(/mute$/);
  await creatorPage.getByRole("switch", { name: "Mute" }).click();
  await response;

  await creatorPage.reload();
  await openTab(creatorPage, "Talk");

  await expect(getButton(creatorPage, /^Weekend crew, muted/)).toBeVisible();
});
