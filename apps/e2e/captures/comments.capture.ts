import { test } from "../support/fixtures";
import { getButton, getField, getText, openPost } from "../support/locators";
import { captureScreen, signInAsDemoUser } from "../support/screenshots";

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
  await getButton(page, /^Follow up/).click();
  await captureScreen(page, "follow-up");

  await openPost(page, POST_TITLE);
  await getField(page, "Your comment").scrollIntoViewIfNeeded();
  await captureScreen(page, "reminders");

  await getButton(page, "Remind Lucía Vega").click();
  await captureScreen(page, "reminder-private-time");

  await getButton(page, "Cancel").click();
  await getButton(page, "Options for Priya Nair's comment").click();
  await captureScreen(page, "comment-menu");

  await getButton(page, "Delete comment").click();
  await captureScreen(page, "comment-delete");
});

test("nothing to follow up", async ({ openApp, manager }) => {
  const page = await openApp(manager);
  await getButton(page, /^Follow up/).click();
  await captureScreen(page, "follow-up-empty");
});
