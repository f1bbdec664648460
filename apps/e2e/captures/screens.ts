import type { Page } from "@playwright/test";

import { getButton, openTab } from "../support/locators";

/** The start of each name that a path presses. */
export interface ContentNames {
  post: string;
  broadcast: string;
  room: string;
  store: string;
  freeGroup: string;
  tag: string;
  member: string;
}

export interface Screen {
  name: string;
  role: "employee" | "manager" | "hqAdmin";
  /** A tab, then the start of the label of each control to press. */
  path: string[];
  /** The API path that the screen loads, with `*` for an identifier. Absent if it never waits. */
  endpoint?: string;
  searchText?: string;
}

/** Lists every screen that loads data from the server. */
export function listScreens(names: ContentNames): Screen[] {
  const { post, broadcast, room, store, freeGroup, tag, member } = names;
  const roomDetails = ["Talk", room, "Room details"];
  const admin = ["Me", "Admin"];
  const report = ["Home", "Broadcasts", broadcast];

  const rows: [string, Screen["role"], string[], string?, string?][] = [
    ["home", "employee", ["Home"], "/groups/*/posts"],
    ["to-confirm", "employee", ["Home", "To confirm"], "/me/unconfirmed-posts"],
    ["post-employee", "employee", ["Home", post], "/posts/*/comments"],
    ["search-results", "employee", ["Home", "Search posts"], "/groups/*/posts", "sheet"],
    ["team", "employee", ["Home", "Team"], "/groups/*/members"],
    ["profile-sheet", "employee", ["Home", "Team", member]],
    ["tags", "employee", ["Tags"], "/groups/*/tags"],
    ["tag-feed", "employee", ["Tags", tag], "/groups/*/posts"],
    ["talk", "employee", ["Talk"], "/rooms"],
    ["new-room", "employee", ["Talk", "New room"], "/people"],
    ["notifications", "employee", ["Notifications"], "/notices"],
    ["me", "employee", ["Me"]],
    ["edit-profile", "employee", ["Me", "Edit profile"], "/me"],
    ["survey-summary", "employee", ["Me", "Survey summary"], "/me/external-links"],

    ["follow-up", "manager", ["Home", "Follow up"], "/me/follow-up-posts"],
    ["post-manager", "manager", ["Home", "Follow up", post], "/posts/*/confirmations"],
    ["post-edit", "manager", ["Home", "Follow up", post, "Post options", "Edit"], "/posts/*"],
    ["room", "manager", ["Talk", room], "/rooms/*/messages"],
    ["room-details", "manager", roomDetails, "/rooms/*/members"],
    ["room-files", "manager", [...roomDetails, "Photos and files"], "/rooms/*/files"],
    ["help-approvals", "manager", [...admin, "Help approvals"], "/help-memberships"],

    ["broadcasts", "hqAdmin", ["Home", "Broadcasts"], "/broadcasts"],
    ["broadcast-report", "hqAdmin", report, "/broadcasts/*"],
    ["broadcast-store", "hqAdmin", [...report, store], "/posts/*/confirmations"],
    ["admin", "hqAdmin", admin, "/admin/overview"],
    ["admin-members", "hqAdmin", [...admin, "Members"], "/members"],
    ["admin-member", "hqAdmin", [...admin, "Members", member], "/members/*"],
    ["admin-invites", "hqAdmin", [...admin, "Invite codes"], "/invites"],
    ["admin-invite", "hqAdmin", [...admin, "Invite codes", `.*${store}`], "/invites/*"],
    ["admin-stores", "hqAdmin", [...admin, "Stores"], "/admin/groups"],
    ["admin-store", "hqAdmin", [...admin, "Stores", store], "/groups/*"],
    ["admin-free-group", "hqAdmin", [...admin, "Free groups", freeGroup], "/groups/*"],
    ["admin-tags", "hqAdmin", [...admin, "Tags", store], "/admin/groups/*/tags"],
    ["companion-tools", "hqAdmin", [...admin, "Companion tools"], "/link-settings"],
    ["link-settings", "hqAdmin", [...admin, "Companion tools", "Supervisor site"]],
  ];
  return rows.map(([name, role, path, endpoint, searchText]) => {
    return { name, role, path, endpoint, searchText };
  });
}

export async function openPath(page: Page, [tabName, ...labels]: string[]) {
  await openTab(page, tabName);
  for (const label of labels) {
    const link = page.getByRole("link", { name: label });
    await getButton(page, new RegExp(`^${label}`))
      .or(link)
      .first()
      .click();
  }
}

export async function openScreen(page: Page, { path, searchText }: Screen) {
  await openPath(page, path);
  if (!searchText) return;

  // The search is debounced, so its skeleton appears only with the request.
  const request = page.waitForRequest(new RegExp(`=${searchText}(&|$)`));
  await page.getByRole("searchbox").fill(searchText);
  await request;
}
