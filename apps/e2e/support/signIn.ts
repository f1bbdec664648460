import type { Page } from "@playwright/test";

import { generateEmail, readSignInCode } from "./api";
import { getButton, getField, getText } from "./locators";

/** Omit `inviteCode` if a link has filled it in. */
export async function signUp(page: Page, displayName: string, inviteCode?: string) {
  const email = generateEmail();
  await getField(page, "E-mail address").fill(email);
  await getButton(page, "Send me a code").click();
  await getText(page, "Check your e-mail").waitFor();
  await getField(page, "6-digit code").fill(await readSignInCode(email));
  await getField(page, "Your name").fill(displayName);
  if (inviteCode) await getField(page, "Invite code").fill(inviteCode);
  await getButton(page, "Join").click();
}
