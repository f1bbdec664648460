import { test } from "../support/fixtures";
import { getButton, getField, getText, openPost } from "../support/locators";
import { captureScreen, pressAndCapture, signInAsDemoUser } from "../support/screenshots";

const POST_TITLE = "New allergen sheet starts Monday";

test("comments and the mention picker", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"));
  await openPost(page, POST_TITLE);
  await getText(page, "No, only the regular bottle.").waitFor();
  await getField(page, "Your comment").pressSequentially("Thanks! @");
  await captureScreen(page, "comment-mention-picker");

  await getButton(page, "Mention Maya Okafor").click();
  await page.keyboard.type("is there a printed copy in the staff room?");
  await captureScreen(page, "comment-composer");
});

test("a mention in the editor", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("maya"));
  await getButton(page, "Write a post").click();
  await getField(page, "Title").fill(POST_TITLE);
  await getField(page, "Post text").pressSequentially("@tom");
  await getButton(page, "Mention Tom Becker").click();
  await page.keyboard.type("will swap the counter cards on Sunday night, with @");
  await captureScreen(page, "editor-mention-picker");
});

test("following up", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("maya"));
  await pressAndCapture(page, /^Follow up/, "follow-up");

  await openPost(page, POST_TITLE);
  await getField(page, "Your comment").scrollIntoViewIfNeeded();
  await captureScreen(page, "reminders");

  await pressAndCapture(page, "Remind Lucía Vega", "reminder-private-time");

  await getButton(page, "Cancel").click();
  await pressAndCapture(page, "Options for Priya Nair's comment", "comment-menu");

  await pressAndCapture(page, "Delete comment", "comment-delete");
});

test("nothing to follow up", async ({ openApp, manager }) => {
  const page = await openApp(manager);
  await pressAndCapture(page, /^Follow up/, "follow-up-empty");
});
