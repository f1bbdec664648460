import { callApi, createPost } from "../support/api";
import { fillPost } from "../support/editor";
import { API_URL } from "../support/environment";
import { buildPdf, buildPhoto, pickFiles } from "../support/files";
import { test } from "../support/fixtures";
import { getButton, getField, getText, openPost, openTab } from "../support/locators";
import { goOffline, goOnline } from "../support/network";
import { openRoom, sendText } from "../support/rooms";
import { captureScreen, pressAndCapture, signInAsDemoUser } from "../support/screenshots";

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

test("discarding a draft", async ({ openApp, employee }) => {
  const page = await openApp(employee);
  await fillPost(page, "We're low on oat milk", "Two cartons left.");
  await pressAndCapture(page, "Discard draft", "editor-discard-draft");
});
