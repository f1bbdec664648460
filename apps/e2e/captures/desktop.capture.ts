import { test } from "../support/fixtures";
import { getButton } from "../support/locators";
import { OUTPUT_DIRECTORY } from "../support/screenshots";

test.use({ viewport: { width: 1280, height: 720 } });

test("the preview in a wide window", async ({ openApp }) => {
  const page = await openApp();
  const phone = page.getByTitle("Kairan").contentFrame();
  await phone.getByText("Send me a code").waitFor();
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/desktop/signed-out.png` });

  await getButton(page, /^Ren Sato/).click();
  await phone.getByText("Winter drinks launch on Friday").waitFor();
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/desktop/signed-in.png` });
});
