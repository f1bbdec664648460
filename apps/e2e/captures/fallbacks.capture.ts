import { randomUUID } from "node:crypto";

import { readHelpCode } from "../support/admin";
import { createStore } from "../support/api";
import { test } from "../support/fixtures";
import { getButton, getField } from "../support/locators";
import { suspendRequests } from "../support/network";
import { captureFallbacks, signInAsDemoUser } from "../support/screenshots";
import { openPath } from "./screens";

/**
 * The queries that `listScreens` omits, as name, demo user, path or link, and endpoint. A list
 * caches its posts and rooms, so those wait for a response only when a link opens them.
 */
const QUERIES: [string, string, string[] | string, string][] = [
  ["home-groups", "ren", ["Home"], "/groups"],
  ["tags-groups", "ren", ["Tags"], "/groups"],
  ["post-link", "ren", `/posts/${randomUUID()}`, "/posts/*"],
  ["room-link", "ren", `/rooms/${randomUUID()}`, "/rooms/*"],
  ["profile-sheet", "ren", ["Home", "New allergen sheet", "@Tom Becker"], "/users/*"],
  ["broadcast-store-post", "grace", ["Home", "Broadcasts", "Winter drinks", "Airport"], "/posts/*"],
];

for (const [name, firstName, path, endpoint] of QUERIES) {
  test(`the fallbacks of ${name}`, async ({ openApp }) => {
    let failRequests: () => void;
    const page = await openApp(await signInAsDemoUser(firstName), async (newPage) => {
      failRequests = await suspendRequests(newPage, endpoint);
    });
    await (typeof path === "string" ? page.goto(path) : openPath(page, path));
    await captureFallbacks(page, name, failRequests);
  });
}

test("the fallbacks of help-membership", async ({ openApp, hqAdmin, employee }) => {
  const helpCode = await readHelpCode(hqAdmin, await createStore(hqAdmin, "Old Town"));
  let failRequests: () => void;
  const page = await openApp(employee, async (newPage) => {
    failRequests = await suspendRequests(newPage, "/me/help-memberships");
  });
  await openPath(page, ["Me", "Join a help store"]);
  await getField(page, "Help code").fill(helpCode);
  await getButton(page, "Ask to join").click();
  await captureFallbacks(page, "help-membership", failRequests);
});
