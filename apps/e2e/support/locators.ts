import type { Page } from "@playwright/test";

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getField(page: Page, name: string | RegExp) {
  return page.getByRole("textbox", { name, exact: true });
}

/** Finds text on the top screen only; the screens beneath it stay in the document. */
export function getText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"], [aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name: new RegExp(`${name}$`) }).click();
}

export function openPost(page: Page, title: string) {
  return page.getByRole("link", { name: title }).click();
}
