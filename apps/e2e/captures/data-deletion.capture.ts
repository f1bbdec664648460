import { test } from "../support/fixtures";
import { getButton, getText, openTab } from "../support/locators";
import { captureScreen, pressAndCapture } from "../support/screenshots";

test("data deletion", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  await openTab(page, "Me");
  await getButton(page, "Delete my data").click();
  await getText(page, "What is deleted").waitFor();
  await captureScreen(page, "delete-data");

  await pressAndCapture(page, "Delete my data", "delete-data-prompt");
});
