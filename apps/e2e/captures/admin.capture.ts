import { openAdmin, openSwitcher } from "../support/admin";
import { test } from "../support/fixtures";
import { getButton, getField } from "../support/locators";
import { goOffline } from "../support/network";
import {
  allowMotion,
  captureScreen,
  pressAndCapture,
  signInAsDemoUser,
} from "../support/screenshots";
import { openPath } from "./screens";

test("members", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("grace"));
  await openAdmin(page);
  await captureScreen(page, "admin");
  await pressAndCapture(page, /^Members/, "admin-members");
  await pressAndCapture(page, /^Aiko Hayashi/, "admin-member");
  await pressAndCapture(page, "Deactivate account", "admin-deactivate");
  await getButton(page, "Cancel").click();
  await pressAndCapture(page, /^Role/, "admin-role");
  await page.getByRole("radio", { name: /^Employee/ }).click();
  await getButton(page, "Transfer to another store").click();
  await pressAndCapture(page, /^Airport/, "admin-transfer");
});

test("invites", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("grace"));
  await openAdmin(page);
  await pressAndCapture(page, /^Invite codes/, "admin-invites");
  await pressAndCapture(page, /Old Town/, "admin-invite");
  await getButton(page, "Back").click();
  await getButton(page, "New invite").click();
  await pressAndCapture(page, "Choose a store", "admin-invite-store");
  await pressAndCapture(page, /^Riverside/, "admin-new-invite");
});

test("stores and tags", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("grace"));
  await openAdmin(page);
  await pressAndCapture(page, /^Free groups/, "admin-free-groups");
  await getButton(page, "Back").click();
  await pressAndCapture(page, /^Stores/, "admin-stores");
  await pressAndCapture(page, /^Harbor Street/, "admin-store");
  await pressAndCapture(page, "Tags", "admin-tags");
  await pressAndCapture(page, /^Handover/, "admin-edit-tag");
});

test("a new organization", async ({ openApp, hqAdmin }) => {
  const page = await openApp(hqAdmin);
  await getButton(page, "Create a store").waitFor();
  await captureScreen(page, "home-new-organization");
  await getButton(page, "Create a store").click();
  await getField(page, "Store name").fill("Mill Lane");
  await captureScreen(page, "admin-new-store");
  await pressAndCapture(page, "Create store", "admin-store-without-manager");
});

test("help approvals", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("maya"));
  await openAdmin(page);
  await captureScreen(page, "admin-manager");
  await pressAndCapture(page, /^Help approvals/, "help-approvals");
  await pressAndCapture(page, /^Last day/, "help-last-day");
});

test("a manager's invite", async ({ openApp, manager }) => {
  const page = await openApp(manager);
  await openPath(page, ["Me", "Admin", "Store and help code"]);
  await captureScreen(page, "admin-store-manager");
  await pressAndCapture(page, "Invite people", "admin-new-invite-manager");
});

test("a help request", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("omar"), allowMotion);
  await openSwitcher(page);
  await captureScreen(page, "group-switcher-waiting");
  await pressAndCapture(page, "Join a help store", "help-join");
  await pressAndCapture(page, /Waiting for approval$/, "help-waiting");
  await goOffline(page);
  await captureScreen(page, "states/help-membership-offline");
});

test("free groups", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"));
  await openSwitcher(page);
  await pressAndCapture(page, /^Running club/, "free-group-home");
  await pressAndCapture(page, "Group settings", "free-group-settings");
  await pressAndCapture(page, "Add people", "free-group-add-people");
  await getButton(page, "Close").click();
  await getButton(page, "Back").click();

  await openSwitcher(page);
  await getButton(page, "New free group").click();
  await getField(page, "Group name").fill("Book club");
  await page.getByRole("checkbox", { name: /^Chloe Martin/ }).click();
  await page.getByRole("checkbox", { name: /^Elias Novak/ }).click();
  await captureScreen(page, "free-group-new");
});
