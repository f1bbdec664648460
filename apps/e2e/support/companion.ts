import type { Page } from "@playwright/test";

import { openAdmin } from "./admin";
import { type Account, callApi } from "./api";
import { getButton } from "./locators";

export async function createKeyHeaders(hqAdmin: Account) {
  const { secret } = await callApi(hqAdmin, "POST", "/api-keys", { name: "Tool" });
  return { Authorization: `Bearer ${secret}` };
}

export async function openCompanionTools(page: Page) {
  await openAdmin(page);
  await getButton(page, /^Companion tools/).click();
}
