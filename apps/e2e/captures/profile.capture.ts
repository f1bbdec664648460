import { callApi } from "../support/api";
import { test } from "../support/fixtures";
import { getButton, getText, openTab } from "../support/locators";
import { captureScreen, pressAndCapture, signInAsDemoUser } from "../support/screenshots";

test("the team and a profile", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"));
  await getButton(page, /^Team/).click();
  await getText(page, "Managers").waitFor();
  await captureScreen(page, "team");

  await pressAndCapture(page, /Lucía Vega/, "profile-sheet");
});

test("the user's own profile", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  await getButton(page, /^Team/).click();
  await pressAndCapture(page, /Ren Sato/, "profile-sheet-own");
});

test("the Me tab", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"));
  await openTab(page, "Me");
  await captureScreen(page, "me");

  await pressAndCapture(page, /^Appearance/, "me-appearance");

  await page.getByRole("radio", { name: "System" }).click();
  await pressAndCapture(page, "Edit profile", "edit-profile");

  await pressAndCapture(page, /photo$/, "edit-profile-photo");
});

test("private time, with a long name", async ({ openApp, employee }) => {
  const displayName = "Maria de los Ángeles Fernández-Takahashi";
  await callApi(employee, "PATCH", "/me", { displayName });
  const page = await openApp(employee);
  await openTab(page, "Me");
  await openTab(page, "Private time");
  await captureScreen(page, "private-time-presets");

  await pressAndCapture(page, /^Tomorrow morning/, "me-private-time");
});
