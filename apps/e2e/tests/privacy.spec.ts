import { createPost } from "../support/api";
import { API_URL, PREVIEW_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { getText, openTab } from "../support/locators";

test("the app requests only its bundled files and its own server", async ({
  openApp,
  store,
  manager,
}) => {
  const post = await createPost(manager, store);
  const origins = new Set<string>();
  const page = await openApp(manager, async (page) => {
    page.on("request", (request) => origins.add(new URL(request.url()).origin));
  });

  await getText(page, post.title).waitFor();
  for (const tabName of ["Tags", "Talk", "Notifications", "Me"]) await openTab(page, tabName);

  expect(origins).toEqual(new Set([PREVIEW_URL, API_URL]));
});
