import { randomUUID } from "node:crypto";

import { readHelpCode } from "../support/admin";
import { callApi, createPost, createStore, generateEmail, signInAs } from "../support/api";
import { API_URL } from "../support/environment";
import { test } from "../support/fixtures";
import { getButton, getField, getText, openPost } from "../support/locators";
import { createMessages } from "../support/rooms";
import { captureScreen, pressAndCapture } from "../support/screenshots";
import { openPath } from "./screens";

test("the crash screen", async ({ openApp, employee }) => {
  const page = await openApp(employee, async (newPage) => {
    // React logs the render error that the malformed response causes.
    newPage.removeAllListeners("console");
    await newPage.route(`${API_URL}/me/group-counts`, (route) =>
      route.fulfill({ json: { items: [null] } }),
    );
  });
  await getButton(page, "Try again").waitFor();
  await captureScreen(page, "crash");
});

test("an unreadable post", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  await page.goto(`/posts/${randomUUID()}`);
  await getText(page, "Not available").waitFor();
  await captureScreen(page, "not-available");
});

test("a removed post", async ({ openApp, store, manager, employee }) => {
  const post = await createPost(manager, store);
  const page = await openApp(employee);
  await openPost(page, post.title);
  await getButton(page, "Post options").waitFor();
  await callApi(manager, "DELETE", `/posts/${post.id}`);
  await getButton(page, "Go back").waitFor();
  await captureScreen(page, "post-removed");
  await pressAndCapture(page, "Go back", "home-post-removed");
});

test("an archived store", async ({ openApp, hqAdmin, store, employee }) => {
  await callApi(hqAdmin, "PATCH", `/groups/${store.id}`, { archived: true });
  const employeePage = await openApp(employee);
  await getText(employeePage, "Your store is archived").waitFor();
  await captureScreen(employeePage, "home-archived");

  const adminPage = await openApp(hqAdmin);
  await openPath(adminPage, ["Me", "Admin", "Stores", store.name]);
  await captureScreen(adminPage, "admin-store-archived");
});

test("no group whose tags to manage", async ({ openApp, hqAdmin }) => {
  const page = await openApp(hqAdmin);
  await page.route(`${API_URL}/admin/groups?*`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await openPath(page, ["Me", "Admin", "Tags"]);
  await getText(page, "You don't manage any group").waitFor();
  await captureScreen(page, "admin-tags-no-group");
});

test("a used invite", async ({ openApp, hqAdmin, store }) => {
  const invite = await callApi(hqAdmin, "POST", "/invites", {
    groupId: store.id,
    role: "employee",
  });
  const page = await openApp(hqAdmin);
  await openPath(page, ["Me", "Admin", "Invite codes", `.*${store.name}`]);
  await signInAs(generateEmail(), { inviteCode: invite.code, displayName: "Hana Mori" });
  await getText(page, "This invite has been used").waitFor();
  await captureScreen(page, "admin-invite-used");
});

test("an expired invite", async ({ openApp, hqAdmin, store }) => {
  const invite = await callApi(hqAdmin, "POST", "/invites", {
    groupId: store.id,
    role: "employee",
  });
  const page = await openApp(hqAdmin);
  await page.route(`${API_URL}/invites/${invite.id}`, (route) =>
    route.fulfill({ json: { ...invite, isActive: false } }),
  );
  await openPath(page, ["Me", "Admin", "Invite codes", `.*${store.name}`]);
  await captureScreen(page, "admin-invite-expired");
});

test("a wrong help code and a declined request", async ({ openApp, hqAdmin, employee }) => {
  const helpCode = await readHelpCode(hqAdmin, await createStore(hqAdmin, "Old Town"));
  const page = await openApp(employee);
  await openPath(page, ["Me", "Join a help store"]);
  await getField(page, "Help code").fill("AAAA2222");
  await getButton(page, "Ask to join").click();
  await page.getByRole("alert").waitFor();
  await captureScreen(page, "help-join-error");

  await getField(page, "Help code").fill(helpCode);
  await getButton(page, "Ask to join").click();
  await getText(page, "Waiting for Old Town").waitFor();
  const { items: requests } = await callApi(hqAdmin, "GET", "/help-memberships");
  await callApi(hqAdmin, "POST", `/help-memberships/${requests[0].id}/decline`);
  await getButton(page, "Ask again").waitFor();
  await captureScreen(page, "help-closed");
});

test("a former colleague", async ({ openApp, hqAdmin, manager, employee }) => {
  const room = await callApi(employee, "POST", "/rooms", { memberIds: [manager.id] });
  await createMessages(employee, room.id, "Thank you for everything!");
  await callApi(hqAdmin, "POST", `/members/${employee.id}/deactivate`);
  const page = await openApp(manager);
  await openPath(page, ["Talk", "Ren Sato"]);
  await captureScreen(page, "room-former-member");
  await pressAndCapture(page, "Profile of Ren Sato", "profile-sheet-former-member");
});
