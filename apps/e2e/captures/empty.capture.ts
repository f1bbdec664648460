import { callApi, createPost } from "../support/api";
import { test } from "../support/fixtures";
import { getButton, getText, openPost } from "../support/locators";
import { createRoom, ROOM_NAME } from "../support/rooms";
import { captureScreen, pressAndCapture } from "../support/screenshots";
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

test("a removed post and an archived store", async ({
  openApp,
  hqAdmin,
  store,
  manager,
  employee,
}) => {
  const post = await createPost(manager, store);
  const page = await openApp(employee);
  await openPost(page, post.title);
  await getButton(page, "Post options").waitFor();
  await callApi(manager, "DELETE", `/posts/${post.id}`);
  await getButton(page, "Post options").waitFor({ state: "hidden" });
  await captureScreen(page, "post-removed");

  await callApi(hqAdmin, "PATCH", `/groups/${store.id}`, { archived: true });
  await page.goto("/");
  await getText(page, "Your store is archived").waitFor();
  await captureScreen(page, "home-archived");
});
