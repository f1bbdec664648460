import { test } from "../support/fixtures";
import { getText, openTab } from "../support/locators";
import { captureScreen, signInAsDemoUser } from "../support/screenshots";

test("an employee's notifications", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"));
  await openTab(page, "Notifications");
  await getText(page, "Earlier").waitFor();
  await captureScreen(page, "notifications");
});

test("no notifications, with the push prompt", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  await page.evaluate(() => localStorage.setItem("preview.showsPushPrompt", "true"));
  await page.reload();
  await openTab(page, "Notifications");
  await getText(page, "No notifications yet").waitFor();
  await captureScreen(page, "notifications-empty");
});
