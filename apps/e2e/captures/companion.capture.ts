import { createKeyHeaders, openCompanionTools } from "../support/companion";
import { API_URL } from "../support/environment";
import { test } from "../support/fixtures";
import { getButton, getField, getText, openTab } from "../support/locators";
import { captureScreen, signInAsDemoUser } from "../support/screenshots";

test("the survey summary", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"));
  await openTab(page, "Me");
  await getText(page, "My survey answers").waitFor();
  await captureScreen(page, "me-tools");

  await getButton(page, "Survey summary").click();
  await captureScreen(page, "survey-summary");
});

test("an empty and a long survey summary", async ({ openApp, request, hqAdmin, employee }) => {
  const page = await openApp(employee);
  await openTab(page, "Me");
  await getButton(page, "Survey summary").click();
  await getText(page, "No survey results yet").waitFor();
  await captureScreen(page, "survey-empty");

  const summary = {
    period: "2026年度 下期 従業員満足度調査（10月1日〜12月31日）",
    categories: [
      { name: "上司や先輩からの日々の声かけとサポートへの満足度", score: 100 },
      { name: "Fairness of the shift plan during holidays and seasonal peaks", score: 78.25 },
      { name: "Pay", score: 0 },
    ],
  };
  await request.put(`${API_URL}/integrations/survey-results`, {
    headers: await createKeyHeaders(hqAdmin),
    data: { items: [{ email: employee.email, summary }] },
  });
  await getText(page, summary.period).waitFor();
  await captureScreen(page, "survey-long");
});

test("the companion tools in Admin", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("grace"));
  await openCompanionTools(page);
  await getText(page, "API keys").waitFor();
  await captureScreen(page, "companion-tools");

  await getButton(page, "Revoke Staff survey").click();
  await captureScreen(page, "api-key-revoke");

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
