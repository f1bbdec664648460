import type { APIRequestContext, Page } from "@playwright/test";

import { createKeyHeaders, openCompanionTools } from "../support/companion";
import { API_URL, PREVIEW_PORT } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { getButton, getField, getText, openTab } from "../support/locators";

// `openExternalPage` answers for this origin, so no request leaves the browser.
const TOOL_ORIGIN = `https://127.0.0.1:${PREVIEW_PORT}`;

async function openExternalPage(page: Page, linkText: string) {
  await page.context().route(`${TOOL_ORIGIN}/**`, (route) => route.fulfill({ body: "Tool" }));
  const externalPage = page.context().waitForEvent("page");
  await getText(page, linkText).click();
  return externalPage;
}

function putSurveyResults(
  request: APIRequestContext,
  headers: Record<string, string>,
  items: object[],
) {
  return request.put(`${API_URL}/integrations/survey-results`, { headers, data: { items } });
}

test("check 12: a delivered summary shows its scores and period", async ({
  openApp,
  request,
  hqAdmin,
  employee,
}) => {
  const categories = [
    { name: "Teamwork", score: 91 },
    { name: "Workload", score: 78.5 },
  ];
  const result = { email: employee.email, summary: { period: "Autumn 2026", categories } };
  await putSurveyResults(request, await createKeyHeaders(hqAdmin), [result]);
  const page = await openApp(employee);

  await openTab(page, "Me");
  await getButton(page, "Survey summary").click();

  await expect(getText(page, "Autumn 2026")).toBeVisible();
  await expect(page.getByLabel("Teamwork, 91 out of 100")).toHaveText("Teamwork91");
  await expect(page.getByLabel("Workload, 78.5 out of 100")).toHaveText("Workload78.5");
});

test("a delivered report arrives as a notice that opens it", async ({
  openApp,
  request,
  hqAdmin,
  store,
  employee,
}) => {
  const url = `${TOOL_ORIGIN}/reports/1042`;
  const page = await openApp(employee);
  const noticeList = page.waitForResponse(/\/notices(\?|$)/);
  await openTab(page, "Notifications");
  await noticeList;

  await request.post(`${API_URL}/integrations/reports`, {
    headers: await createKeyHeaders(hqAdmin),
    data: { externalId: "1042", storeName: store.name, title: "December visit", url },
  });

  await expect(await openExternalPage(page, "Harbor Street · December visit")).toHaveURL(url);
});

test("a link that headquarters saves appears on Me without a reload", async ({
  openApp,
  hqAdmin,
  employee,
}) => {
  const url = `${TOOL_ORIGIN}/shopper`;
  const employeePage = await openApp(employee);
  await openTab(employeePage, "Me");
  const adminPage = await openApp(hqAdmin);
  await openCompanionTools(adminPage);

  await getButton(adminPage, /^Mystery-shopper reports/).click();
  await getField(adminPage, "Mystery-shopper reports").fill(url);
  await getButton(adminPage, "Save links").click();

  await expect(getButton(adminPage, /^Mystery-shopper reports/)).toContainText("/shopper");
  await expect(await openExternalPage(employeePage, "Mystery-shopper reports")).toHaveURL(url);
});

test("a key created in Admin is accepted", async ({ openApp, request, hqAdmin }) => {
  const page = await openApp(hqAdmin);
  await openCompanionTools(page);

  await getButton(page, "New API key").click();
  await getField(page, "Name").fill("Staff survey");
  await getButton(page, "Create key").click();

  const headers = { Authorization: `Bearer ${await getText(page, /^kairan_/).textContent()}` };
  await expect(await putSurveyResults(request, headers, [])).toBeOK();
});

test("a key revoked in Admin is refused", async ({ openApp, request, hqAdmin }) => {
  const headers = await createKeyHeaders(hqAdmin);
  const page = await openApp(hqAdmin);
  await openCompanionTools(page);

  await getButton(page, "Revoke Tool").click();
  await getButton(page, "Revoke key").click();

  await expect.poll(async () => (await putSurveyResults(request, headers, [])).status()).toBe(401);
});
