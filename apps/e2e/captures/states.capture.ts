import type { Page } from "@playwright/test";

import { API_URL } from "../support/environment";
import { test } from "../support/fixtures";
import { getButton } from "../support/locators";
import { goOffline } from "../support/network";
import {
  captureScreen,
  captureVariants,
  getSkeleton,
  signInAsDemoUser,
  waitUntilLoaded,
} from "../support/screenshots";
import { listScreens, openScreen } from "./screens";

const DEMO_USERS = { employee: "ren", manager: "maya", hqAdmin: "grace" };
const DEMO_SCREENS = listScreens({
  post: "New allergen sheet",
  broadcast: "Winter drinks",
  room: "Weekend crew",
  store: "Harbor Street",
  freeGroup: "Running club",
  tag: "Handover",
  member: "Amara Diallo",
});
const SERVER_ERROR = {
  code: "internal_error",
  message: "Something went wrong on our side. Try again in a moment.",
  field: null,
};

/** Leaves the requests to `endpoint` pending until `failure` resolves, then answers with 500. */
async function suspendRequests(page: Page, endpoint: string, failure: Promise<void>) {
  const pattern = new RegExp(`^${API_URL}${endpoint.replaceAll("*", "[0-9a-f-]{36}")}(\\?|$)`);
  await page.route(pattern, async (route) => {
    await failure;
    await route.fulfill({ status: 500, json: SERVER_ERROR });
  });
}

for (const screen of DEMO_SCREENS) {
  test(`the states of ${screen.name}`, async ({ openApp }) => {
    let failRequests: () => void;
    const failure = new Promise<void>((resolve) => (failRequests = resolve));
    const page = await openApp(await signInAsDemoUser(DEMO_USERS[screen.role]), async (newPage) => {
      if (screen.endpoint) await suspendRequests(newPage, screen.endpoint, failure);
    });
    await openScreen(page, screen);

    if (screen.endpoint) {
      await captureVariants(page, `states/${screen.name}-loading`, getSkeleton(page));

      failRequests();
      await captureVariants(page, `states/${screen.name}-error`, getButton(page, "Retry"));

      await page.unrouteAll();
      await getButton(page, "Retry").click();
    }

    await waitUntilLoaded(page);
    await goOffline(page);
    await captureScreen(page, `states/${screen.name}-offline`);
  });
}
