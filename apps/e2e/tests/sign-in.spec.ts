import { createInviteCode } from "../support/api";
import { expect, test } from "../support/fixtures";
import { getButton, getText, openTab } from "../support/locators";
import { signUp } from "../support/signIn";

test("check 1: a new user with an invite code reaches the store's empty feed", async ({
  openApp,
  hqAdmin,
  store,
}) => {
  const inviteCode = await createInviteCode(hqAdmin, store, "employee");
  const page = await openApp();

  await signUp(page, "Hana Mori", inviteCode);

  await expect(getButton(page, "Harbor Street, switch group")).toBeVisible();
  await expect(getText(page, "No posts yet – share the first update")).toBeVisible();
});

test("a user who signs out stays signed out after a restart", async ({ openApp, employee }) => {
  const page = await openApp(employee);

  await openTab(page, "Me");
  await getButton(page, "Sign out").click();
  await getButton(page, "Sign out of this phone").click();
  await getButton(page, "Send me a code").waitFor();
  await page.reload();

  await expect(getButton(page, "Send me a code")).toBeVisible();
});
