import type { Page } from "@playwright/test";

import { openSwitcher } from "../support/admin";
import { callApi } from "../support/api";
import { test } from "../support/fixtures";
import { getButton, getText, openTab } from "../support/locators";
import { captureScreen, pressAndCapture, signInAsDemoUser } from "../support/screenshots";
import { openPath } from "./screens";

async function capturePrompt(page: Page, buttonName: string, name: string) {
  await pressAndCapture(page, buttonName, name);
  await getButton(page, "Cancel").click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

test("a store's prompts", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("grace"));
  await openPath(page, ["Me", "Admin", "Stores", "Harbor Street"]);
  await capturePrompt(page, "Replace the code", "admin-replace-help-code");
  await capturePrompt(page, "Archive store", "admin-archive");
  await pressAndCapture(page, "Rename", "admin-rename");
  await page.getByRole("textbox").fill("Harbor Road");
  await pressAndCapture(page, "Close", "unsaved-changes");
});

test("tag and invite prompts", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("grace"));
  await openPath(page, ["Me", "Admin", ".*Old Town"]);
  await capturePrompt(page, "Revoke invite", "admin-revoke-invite");
  await getButton(page, "Back").click();
  await pressAndCapture(page, "Tags", "admin-tag-groups");
  await getButton(page, /^Harbor Street/).click();
  await getButton(page, /^Handover/).click();
  await capturePrompt(page, "Delete tag", "admin-delete-tag");
});

test("a manager's help prompts", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("maya"));
  await openPath(page, ["Me", "Admin", "Help approvals"]);
  await capturePrompt(page, "Decline", "help-decline");
  await capturePrompt(page, "End", "help-end");
});

test("a helper's prompt", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"));
  await openPath(page, ["Me", "Join a help store", "Old Town"]);
  await captureScreen(page, "help-active");
  await capturePrompt(page, "Stop helping", "help-stop");
});

test("a free group's prompts", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"));
  await openSwitcher(page);
  await getButton(page, /^Running club/).click();
  await getButton(page, "Group settings").click();
  await capturePrompt(page, "Leave group", "free-group-leave");
  await capturePrompt(page, "Remove Carmen Ruiz", "free-group-remove-member");
});

test("editing and deleting a broadcast", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("grace"));
  await openPath(page, ["Home", "Broadcasts", "Winter drinks", "Broadcast options"]);
  await capturePrompt(page, "Delete broadcast", "broadcast-delete");
  await getButton(page, "Broadcast options").click();
  await pressAndCapture(page, "Edit broadcast", "broadcast-edit");
});

test("a deactivated member", async ({ openApp, hqAdmin, employee }) => {
  await callApi(hqAdmin, "POST", `/members/${employee.id}/deactivate`);
  const page = await openApp(hqAdmin);
  await openPath(page, ["Me", "Admin", "Members"]);
  await getText(page, "Deactivated").first().click();
  await pressAndCapture(page, /^Ren Sato/, "admin-member-deactivated");
  await capturePrompt(page, "Reactivate account", "admin-reactivate");
});

test("a chosen end of private time", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  await openTab(page, "Me");
  await openTab(page, "Private time");
  await pressAndCapture(page, "Choose a date and time", "private-time-picker");
});

test("a change of role", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("grace"));
  await openPath(page, ["Me", "Admin", "Members", "Aiko Hayashi", "Role"]);
  await page.getByRole("radio", { name: /^Manager/ }).click();
  await captureScreen(page, "admin-change-role");
});

test("withdrawing a help request", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("omar"));
  await openPath(page, ["Me", "Join a help store", ".*Waiting for approval"]);
  await pressAndCapture(page, "Withdraw request", "help-withdraw");
});

test("signing out", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  await openTab(page, "Me");
  await pressAndCapture(page, "Sign out", "sign-out");
});
