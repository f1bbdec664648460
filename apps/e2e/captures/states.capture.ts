import { test } from "../support/fixtures";
import { getButton } from "../support/locators";
import { goOffline, suspendRequests } from "../support/network";
import {
  captureFallbacks,
  captureScreen,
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

for (const screen of DEMO_SCREENS) {
  test(`the states of ${screen.name}`, async ({ openApp }) => {
    let failRequests: () => void;
    const page = await openApp(await signInAsDemoUser(DEMO_USERS[screen.role]), async (newPage) => {
      if (screen.endpoint) failRequests = await suspendRequests(newPage, screen.endpoint);
    });
    await openScreen(page, screen);

    if (screen.endpoint) {
      await captureFallbacks(page, screen.name, failRequests);
      await page.unrouteAll();
      await getButton(page, "Retry").click();
    }

    await waitUntilLoaded(page);
    await goOffline(page);
    await captureScreen(page, `states/${screen.name}-offline`);
  });
}
