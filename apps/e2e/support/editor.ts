import type { Page } from "@playwright/test";

import { getButton, getField } from "./locators";

/** Opens the editor from Home and fills in a post. */
export async function fillPost(page: Page, title: string, body: string) {
  await getButton(page, "Write a post").click();
  await getField(page, "Title").fill(title);
  await getField(page, "Post text").fill(body);
}
