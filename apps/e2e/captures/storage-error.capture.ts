import { test } from "../support/fixtures";
import { getButton } from "../support/locators";
import { captureScreen, pressAndCapture } from "../support/screenshots";

test("unreadable stored state", async ({ openApp, employee }) => {
  const page = await openApp(employee, async (newPage) => {
    await newPage.addInitScript(() => localStorage.setItem("persist:sendQueue", "corrupt"));
  });
  await getButton(page, "Try again").waitFor();
  await captureScreen(page, "storage-error");

  await pressAndCapture(page, "Continue without it", "storage-error-erase");

  await getButton(page, "Erase and continue").click();
  await getButton(page, /^Outbox/).waitFor();
});
