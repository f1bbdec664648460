import { test } from "../support/fixtures";
import { getButton, getField, getText } from "../support/locators";
import { captureScreen, signInAsDemoUser } from "../support/screenshots";

test("a broadcast's report", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("grace"));
  await getButton(page, "Broadcasts, 1 open").waitFor();
  await captureScreen(page, "home-hq");

  await getButton(page, "Broadcasts, 1 open").click();
  await captureScreen(page, "broadcasts");

  await getButton(page, /^Winter drinks/).click();
  await captureScreen(page, "broadcast-report");

  await getButton(page, /^Airport/).click();
  await captureScreen(page, "broadcast-store");
});

test("a broadcast without confirmation", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("grace"));
  await getButton(page, /^Broadcasts/).click();
  await getButton(page, /^Card readers/).click();
  await captureScreen(page, "broadcast-report-without-confirmation");

  await getButton(page, "Broadcast options").click();
  await captureScreen(page, "broadcast-menu");
});

test("a new broadcast", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("grace"));
  await getButton(page, "Write a post").click();
  await getField(page, "Title").fill("New aprons arrive next week");
  await getField(page, "Post text").fill("Please tell your manager your size by Wednesday.");
  await getButton(page, /^Post to:/).click();
  await captureScreen(page, "broadcast-target");

  await getButton(page, "Choose stores").click();
  await page.getByRole("checkbox", { name: "Airport" }).click();
  await page.getByRole("checkbox", { name: "Old Town" }).click();
  await captureScreen(page, "broadcast-store-picker");

  await getButton(page, "Done").click();
  await getButton(page, "Post").click();
  await getText(page, /^This reaches/).waitFor();
  await captureScreen(page, "broadcast-last-step");
});

test("no broadcasts", async ({ openApp, hqAdmin }) => {
  const page = await openApp(hqAdmin);
  await getButton(page, /^Broadcasts/).click();
  await captureScreen(page, "broadcasts-empty");
});
