import { readSignInCode } from "../support/api";
import { test } from "../support/fixtures";
import { getButton, getField, getText } from "../support/locators";
import { captureScreen, pressAndCapture } from "../support/screenshots";

test("sign-in", async ({ openApp }) => {
  const email = "ida@example.com";
  const page = await openApp();
  await getField(page, "E-mail address").fill(email);
  await captureScreen(page, "sign-in");

  await getButton(page, "Send me a code").click();
  await getField(page, "6-digit code").fill("482916");
  await getText(page, "That code is wrong or has expired.").waitFor();
  await captureScreen(page, "sign-in-code-error");

  await getField(page, "6-digit code").fill(await readSignInCode(email));
  await getText(page, "Join your team").waitFor();
  await captureScreen(page, "sign-in-join");
});

test("an invite code and empty fields", async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, "I have an invite code").click();
  await pressAndCapture(page, "Send me a code", "sign-in-invite");
});
