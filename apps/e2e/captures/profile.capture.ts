import { callApi } from "../support/api";
import { test } from "../support/fixtures";
import { getButton, getText, openTab } from "../support/locators";
import { captureScreen, signInAsDemoUser } from "../support/screenshots";

test("the team and a profile", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"));
  await getButton(page, /^Team/).click();
  await getText(page, "Managers").waitFor();
  await captureScreen(page, "team");

  await getButton(page, /Lucía Vega/).click();
  await captureScreen(page, "profile-sheet");
});

test("the Me tab", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"));
  await openTab(page, "Me");
  await captureScreen(page, "me");

  await getButton(page, /^Appearance/).click();
  await captureScreen(page, "me-appearance");

  await page.getByRole("radio", { name: "System" }).click();
  await getButton(page, "Edit profile").click();
  await captureScreen(page, "edit-profile");

  await getButton(page, /photo$/).click();
  await captureScreen(page, "edit-profile-photo");
});

test("private time, with a long name", async ({ openApp, employee }) => {
  const displayName = "Maria de los Ángeles Fernández-Takahashi";
  await callApi(employee, "PATCH", "/me", { displayName });
  const page = await openApp(employee);
  await openTab(page, "Me");
  await openTab(page, "Private time");
  await captureScreen(page, "private-time-presets");

  await getButton(page, /^Tomorrow morning/).click();
  await captureScreen(page, "me-private-time");
});
