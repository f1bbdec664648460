import type { Page } from "@playwright/test";

import { test } from "../support/fixtures";
import { getButton, getField, getText } from "../support/locators";
import { goOffline, suspendRequests } from "../support/network";
import { captureScreen, pressAndCapture, signInAsDemoUser } from "../support/screenshots";
import { openPath } from "./screens";

async function fillBroadcast(page: Page) {
  await openPath(page, ["Home", "Broadcasts", "New broadcast"]);
  await getField(page, "Title").fill("New aprons arrive next week");
  await getField(page, "Post text").fill("Please tell your manager your size by Wednesday.");
}

test("a broadcast's report", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("grace"));
  await getButton(page, "Broadcasts, 1 open").waitFor();
  await captureScreen(page, "home-hq");

  await pressAndCapture(page, "Broadcasts, 1 open", "broadcasts");

  await pressAndCapture(page, /^Winter drinks/, "broadcast-report");

  await pressAndCapture(page, /^Airport/, "broadcast-store");
});

test("a broadcast without confirmation", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("grace"));
  await getButton(page, /^Broadcasts/).click();
  await pressAndCapture(page, /^Card readers/, "broadcast-report-without-confirmation");

  await pressAndCapture(page, "Broadcast options", "broadcast-menu");
});

test("a new broadcast", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("grace"));
  await fillBroadcast(page);
  await pressAndCapture(page, /^Post to:/, "broadcast-target");

  await getButton(page, "Choose stores").click();
  await page.getByRole("checkbox", { name: "Airport" }).click();
  await page.getByRole("checkbox", { name: "Old Town" }).click();
  await captureScreen(page, "broadcast-store-picker");

  await getButton(page, "Done").click();
  await getButton(page, "Post").click();
  await getText(page, /^This reaches/).waitFor();
  await captureScreen(page, "broadcast-last-step");
});

test("a broadcast whose audience count fails", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("grace"));
  const failRequests = await suspendRequests(page, "/broadcasts/audience");
  await fillBroadcast(page);
  await getButton(page, "Post").click();
  await getText(page, /^Counting stores/).waitFor();
  await captureScreen(page, "broadcast-counting");

  failRequests();
  await getText(page, /^We can't count/).waitFor();
  await captureScreen(page, "broadcast-count-failed");
});

test("no broadcasts", async ({ openApp, hqAdmin }) => {
  const page = await openApp(hqAdmin);
  await pressAndCapture(page, /^Broadcasts/, "broadcasts-empty");
});

test("a broadcast without stores", async ({ openApp, hqAdmin }) => {
  const page = await openApp(hqAdmin);
  await fillBroadcast(page);
  await getButton(page, "Post").click();
  await getText(page, "There are no stores yet").waitFor();
  await captureScreen(page, "broadcast-without-stores");
});

test("a queued broadcast", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("grace"));
  await fillBroadcast(page);
  await goOffline(page);
  await getButton(page, "Post").click();
  await pressAndCapture(page, "Send", "broadcasts-queued");
});
