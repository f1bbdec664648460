import type { Page } from "@playwright/test";

import { type Account, callApi } from "./api";
import { getButton, openTab } from "./locators";

export async function createKeyHeaders(hqAdmin: Account) {
  const { secret } = await callApi(hqAdmin, "POST", "/api-keys", { name: "Tool" });
  return { Authorization: `Bearer ${secret}` };
}

export async function openCompanionTools(page: Page) {
  await openTab(page, "Me");
  await getButton(page, /^Admin/).click();
  await getButton(page, /^Companion tools/).click();
}
