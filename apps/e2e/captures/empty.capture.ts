import { randomUUID } from "node:crypto";

import { callApi, createPost } from "../support/api";
import { test } from "../support/fixtures";
import { getButton, getText, openTab } from "../support/locators";
import { createRoom, ROOM_NAME } from "../support/rooms";
import { captureScreen, pressAndCapture, signInAsDemoUser } from "../support/screenshots";
import { openPath } from "./screens";

test("Admin's empty lists", async ({ openApp, hqAdmin }) => {
  const page = await openApp(hqAdmin);
  await openPath(page, ["Me", "Admin"]);
  await captureScreen(page, "admin-empty");
  for (const [buttonName, screenName] of [
    [/^Invite codes/, "admin-invites-empty"],
    [/^Help approvals/, "help-approvals-empty"],
    [/^Stores/, "admin-stores-empty"],
    [/^Free groups/, "admin-free-groups-empty"],
    [/^Companion tools/, "companion-tools-empty"],
  ] as const) {
    await pressAndCapture(page, buttonName, screenName);
    await getButton(page, "Back").click();
  }
});

test("nothing to confirm and no shared files", async ({ openApp, manager, employee }) => {
  await createRoom(employee, manager);
  const page = await openApp(employee);
  await pressAndCapture(page, /^To confirm/, "to-confirm-empty");
  await getButton(page, "Back").click();
  await openPath(page, ["Talk", ROOM_NAME, "Room details", "Photos and files"]);
  await captureScreen(page, "room-files-empty");
});

test("a store without tags or deactivated members", async ({ openApp, manager }) => {
  const page = await openApp(manager);
  await openPath(page, ["Me", "Admin", "Tags"]);
  await captureScreen(page, "admin-tags-empty");

  await getButton(page, "Back").click();
  await getButton(page, /^Members/).click();
  await page.getByRole("radio", { name: "Deactivated" }).click();
  await captureScreen(page, "admin-members-empty");

  await page.getByRole("searchbox").fill("Zoe");
  await getText(page, "No results").waitFor();
  await captureScreen(page, "admin-members-no-results");
});

test("no unread notices, mentions or colleagues", async ({ openApp, hqAdmin }) => {
  const page = await openApp(hqAdmin);
  await openTab(page, "Notifications");
  await page.getByRole("radio", { name: "Unread" }).click();
  await captureScreen(page, "notifications-unread-empty");
  await page.getByRole("radio", { name: "Mentions" }).click();
  await captureScreen(page, "notifications-mentions-empty");

  await openPath(page, ["Talk", "New room"]);
  await pressAndCapture(page, "Create", "new-room-empty");
});

test("a tag without posts", async ({ openApp, store, employee }) => {
  const post = await createPost(employee, store, { tagNames: ["Safety"] });
  const page = await openApp(employee);
  await openPath(page, ["Tags", "Safety"]);
  await callApi(employee, "DELETE", `/posts/${post.id}`);
  await getText(page, "No posts with this tag").waitFor();
  await captureScreen(page, "tag-feed-empty");
});

test("a store without members", async ({ openApp, hqAdmin, store }) => {
  const page = await openApp(hqAdmin);
  await openPath(page, ["Me", "Admin", "Stores", store.name, "Members"]);
  await getText(page, "Nobody here yet").waitFor();
  await captureScreen(page, "admin-store-members-empty");
});

test("empty confirmation lists", async ({ openApp, hqAdmin, manager }) => {
  // An author in the store counts as confirmed, so the post comes from headquarters.
  const post = { title: "New aprons", body: "They arrive next week.", requiresConfirm: true };
  await callApi(hqAdmin, "POST", "/broadcasts", { ...post, clientId: randomUUID() });
  const page = await openApp(manager);
  await openPath(page, ["Home", post.title]);
  await openTab(page, "Confirmed · 0");
  await captureScreen(page, "confirmed-empty", getText(page, "Nobody has confirmed yet."));

  await getButton(page, "I confirmed").click();
  await openTab(page, "Pending · 0");
  await captureScreen(page, "pending-empty", getText(page, "Nobody is pending."));
});

for (const [name, firstName, ...path] of [
  ["team", "ren", "Home", "Team"],
  ["tags", "ren", "Tags"],
  ["talk", "ren", "Talk"],
  ["new-room", "ren", "Talk", "New room"],
  ["admin-stores", "grace", "Me", "Admin", "Stores"],
]) {
  test(`no search results in ${name}`, async ({ openApp }) => {
    const page = await openApp(await signInAsDemoUser(firstName));
    await openPath(page, path);
    await page.getByRole("searchbox").fill("Zebra");
    await getText(page, "No results").waitFor();
    await captureScreen(page, `${name}-no-results`);
  });
}
