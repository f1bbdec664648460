import { openSwitcher } from "../support/admin";
import { createHqAdmin } from "../support/api";
import { test } from "../support/fixtures";
import { getButton, getField } from "../support/locators";
import { allowMotion, captureScreen } from "../support/screenshots";
import { createLongestContent, LONGEST_NAMES } from "./longestContent";
import { listScreens, openPath, openScreen } from "./screens";

let accounts: Awaited<ReturnType<typeof createLongestContent>>;

// One worker runs the whole file, so that the organization is created once.
test.describe.configure({ mode: "default", timeout: 300_000 });

test.beforeAll(async () => {
  accounts = await createLongestContent(await createHqAdmin());
});

for (const role of ["employee", "manager", "hqAdmin"] as const) {
  test(`every screen of the ${role}`, async ({ openApp }) => {
    const page = await openApp(accounts[role]);
    for (const screen of listScreens(LONGEST_NAMES).filter((screen) => screen.role === role)) {
      await openScreen(page, screen);
      await captureScreen(page, `longest/${screen.name}`);
      await page.goto("/");
    }
  });
}

test("the group switcher and a direct room", async ({ openApp }) => {
  const page = await openApp(accounts.employee, allowMotion);
  await openSwitcher(page);
  await captureScreen(page, "longest/group-switcher");

  await page.goto("/");
  await openPath(page, ["Talk", LONGEST_NAMES.member]);
  await captureScreen(page, "longest/direct-room");
});

test("a manager's post", async ({ openApp }) => {
  const page = await openApp(accounts.manager);
  await getButton(page, /^Follow up/).waitFor();
  await captureScreen(page, "longest/home-manager");

  await openPath(page, ["Home", "Follow up", LONGEST_NAMES.post]);
  await captureScreen(page, "longest/confirmations", page.getByLabel("Pending members"));
  await captureScreen(page, "longest/comments", getField(page, "Your comment"));

  await getButton(page, "Post options").click();
  await getButton(page, "Edit post").click();
  await captureScreen(page, "longest/editor-fields", getButton(page, /^Confirm by/));
});

test("a prompt", async ({ openApp }) => {
  const page = await openApp(accounts.hqAdmin);
  await openPath(page, ["Me", "Admin", "Stores", LONGEST_NAMES.store, "Archive store"]);
  await captureScreen(page, "longest/admin-archive");
});
