import { callApi, createPost } from "../support/api";
import { fillPost } from "../support/editor";
import { API_URL } from "../support/environment";
import { buildPdf, buildPhoto, pickFiles } from "../support/files";
import { test } from "../support/fixtures";
import { getButton, getField, getText, openPost, openTab } from "../support/locators";
import { goOffline, goOnline } from "../support/network";
import { openRoom, sendText } from "../support/rooms";
import { captureScreen, pressAndCapture, signInAsDemoUser } from "../support/screenshots";
import { openPath } from "./screens";

const POST_TITLE = "New allergen sheet starts Monday";

test("working offline", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"));
  await fillPost(page, "We're low on oat milk", "Two cartons left. Can we add a case on Monday?");
  await getButton(page, "Add tag").click();
  await getButton(page, "Deliveries").last().click();
  await pickFiles(page, "Choose a document", buildPhoto(), buildPdf("Order form.pdf"));
  await goOffline(page);
  await captureScreen(page, "editor-offline");

  await pressAndCapture(page, "Post", "home-offline");

  await openPost(page, POST_TITLE);
  await pressAndCapture(page, "I confirmed", "post-offline");

  await getButton(page, "Back").click();
  await pressAndCapture(page, /^Outbox/, "outbox");

  await pressAndCapture(page, "Edit", "outbox-edit-post");

  await getButton(page, "Close").click();
  await getButton(page, "Back").click();
  await openTab(page, "Me");
  await pressAndCapture(page, "Sign out", "sign-out-unsent");
});

test("a queued message in a room without saved history", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"), async (newPage) => {
    await newPage.route(`${API_URL}/rooms/*/messages*`, (route) => route.abort());
  });
  await openRoom(page);
  await goOffline(page);
  await sendText(page, "Running ten minutes late, sorry!");
  await captureScreen(page, "room-offline-without-history");
});

test("a refused comment", async ({ openApp, store, manager, employee }) => {
  const post = await createPost(manager, store);
  const page = await openApp(employee);
  await openPost(page, post.title);
  await goOffline(page);
  await getField(page, /comment/i).fill("Does the oat syrup change too?");
  await getButton(page, /^Send/).click();
  await callApi(manager, "DELETE", `/posts/${post.id}`);
  await getButton(page, "Back").click();
  await goOnline(page);
  await getButton(page, "Outbox, 1 not sent").click();
  await getText(page, /^Couldn't send/).waitFor({ state: "hidden" });
  await captureScreen(page, "outbox-failed");

  await pressAndCapture(page, "Edit", "outbox-edit");

  await getButton(page, "Close").click();
  await pressAndCapture(page, "Discard", "outbox-discard");

  await pressAndCapture(page, "Discard comment", "outbox-empty");
});

test("editing a post that was already sent", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  // The preview uses the browser's history only when a link opens it.
  await page.goto("/notifications");
  await openTab(page, "Home");
  await getButton(page, "Write a post").first().click();
  await getField(page, "Title").fill("We're low on oat milk");
  await getField(page, "Post text").fill("Two cartons left.");
  await goOffline(page);
  await getButton(page, "Post").click();
  await openPath(page, ["Home", "Outbox", "Edit"]);
  await getField(page, "Title").waitFor();

  // On a phone, Edit races the queue. The browser's history reopens the editor without a race.
  await page.goBack();
  await Promise.all([page.waitForResponse(`${API_URL}/posts`), goOnline(page)]);
  await page.goForward();
  await getText(page, "Already on its way").waitFor();
  await captureScreen(page, "outbox-not-editable");
});

test("discarding a draft", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  await fillPost(page, "We're low on oat milk", "Two cartons left.");
  await pressAndCapture(page, "Discard draft", "editor-discard-draft");
});
