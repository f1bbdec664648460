import type { Page } from "@playwright/test";

import type { GroupResponse } from "../../mobile/src/api/schema";
import { type Account, callApi } from "./api";
import { getButton, openTab } from "./locators";

export async function openAdmin(page: Page) {
  await openTab(page, "Me");
  await getButton(page, /^Admin/).click();
}

export function openSwitcher(page: Page) {
  return getButton(page, /, switch group$/).click();
}

export async function readHelpCode(hqAdmin: Account, store: GroupResponse): Promise<string> {
  return (await callApi(hqAdmin, "GET", `/groups/${store.id}`)).helpCode;
}
