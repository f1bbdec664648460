import { openCompanionTools } from "../support/companion";
import { test } from "../support/fixtures";
import { getButton, getField, getText, openTab } from "../support/locators";
import { captureScreen, pressAndCapture, signInAsDemoUser } from "../support/screenshots";

test("the survey summary", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"));
  await openTab(page, "Me");
  await pressAndCapture(page, "Survey summary", "survey-summary");
});

test("an empty survey summary", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  await openTab(page, "Me");
  await getButton(page, "Survey summary").click();
  await getText(page, "No survey results yet").waitFor();
  await captureScreen(page, "survey-empty");
});

test("the companion tools in Admin", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("grace"));
  await openCompanionTools(page);
  await getText(page, "API keys").waitFor();
  await captureScreen(page, "companion-tools");

  await pressAndCapture(page, "Revoke Staff survey", "api-key-revoke");

  await getButton(page, "Cancel").click();
  await getButton(page, /^Supervisor site/).click();
  await getField(page, "Supervisor site").fill("http://supervisor.example.com");
  await getButton(page, "Save links").click();
  await getText(page, /^Use a secure address/).waitFor();
  await captureScreen(page, "link-settings");
});

test("a new API key", async ({ openApp, hqAdmin }) => {
  const page = await openApp(hqAdmin);
  await openCompanionTools(page);
  await getButton(page, "New API key").click();
  await getField(page, "Name").fill("Staff survey");
  await captureScreen(page, "api-key-new");

  await getButton(page, "Create key").click();
  await getText(page, "Copy your key now").waitFor();
  await captureScreen(page, "api-key-secret");
});
