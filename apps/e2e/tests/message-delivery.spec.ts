import type { Page } from "@playwright/test";

import { callApi } from "../support/api";
import { expect, test } from "../support/fixtures";
import { getText } from "../support/locators";
import { goOffline, goOnline, restartOffline } from "../support/network";
import { createMessages, createRoom, openRoom, sendText } from "../support/rooms";
import { waitUntilPersisted } from "../support/storage";
import { MINUTE_MS } from "../support/time";

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

/** Drops each socket frame from the server for which `shouldDrop` returns true. */
function dropServerFrames(page: Page, shouldDrop: (frame: string) => boolean) {
  return page.routeWebSocket(/socket\.io/, (client) =>
    client.connectToServer().onMessage((frame) => {
      if (!shouldDrop(frame.toString())) client.send(frame);
    }),
  );
}

/** Opens the room, which holds "Who opens?", and queues the answer "I do" while offline. */
async function queueAnswerOffline(page: Page) {
  await openRoom(page);
  await getText(page, "Who opens?").waitFor();
  await goOffline(page);
  await sendText(page, "I do");
  await waitUntilPersisted(page, "sendQueue", "I do");
  await waitUntilPersisted(page, "offlineCache", "getMessageHistory");
}

test("check 10: a message sent offline shows as sending, then as sent after reconnection", async ({
  openApp,
  employee,
  manager,
}) => {
  await createRoom(employee, manager);
  const [page, readerPage] = [await openApp(employee), await openApp(manager)];
  await openRoom(page);
  await getText(page, "Say hello").waitFor();
  await goOffline(page);

  await sendText(page, "Running late");
  await expect(getText(page, "Sending when you're back online")).toBeVisible();
  await goOnline(page);

  await expect(getText(page, "Sent")).toBeVisible();
  await openRoom(readerPage);
  await expect(getText(readerPage, "Running late")).toHaveCount(1);
  await expect(getText(page, "Read by 1")).toBeVisible();
});

test("a room shows its saved and queued messages after a restart offline", async ({
  openApp,
  employee,
  manager,
}) => {
  await createMessages(manager, await createRoom(employee, manager), "Who opens?");
  const page = await openApp(employee);
  await queueAnswerOffline(page);

  await restartOffline(page);
  await openRoom(page);

  await expect(getText(page, "Who opens?")).toBeVisible();
  await expect(getText(page, "I do")).toBeVisible();
});

test("a queued message is sent once after the access token has expired", async ({
  openApp,
  employee,
  manager,
}) => {
  await createMessages(manager, await createRoom(employee, manager), "Who opens?");
  const page = await openApp(employee);
  await queueAnswerOffline(page);
  await page.evaluate(() => {
    const tokens = JSON.parse(localStorage["preview.tokens"]);
    localStorage["preview.tokens"] = JSON.stringify({ ...tokens, accessToken: "expired" });
  });
  await restartOffline(page);
  await openRoom(page);

  await goOnline(page);

  await expect(getText(page, "Sent")).toBeVisible();
  await expect(getText(page, "I do")).toHaveCount(1);
});

test("a resend after a lost acknowledgement stores one message", async ({
  openApp,
  employee,
  manager,
}) => {
  const roomId = await createRoom(employee, manager);
  let acknowledgementCount = 0;
  const page = await openApp(employee, async (page) => {
    await page.clock.install();
    await dropServerFrames(page, (frame) => {
      if (frame.includes('"ok"')) acknowledgementCount += 1;
      return acknowledgementCount < 2 && frame.includes("Only once");
    });
    // Otherwise the sync finds the message before it is resent.
    await page.route(/since=/, (route) => route.abort());
  });
  await openRoom(page);
  await getText(page, "Say hello").waitFor();
  await sendText(page, "Only once");
  await expect.poll(() => acknowledgementCount).toBeGreaterThan(0);

  await page.clock.fastForward(ACKNOWLEDGEMENT_TIMEOUT_MS);

  await expect(getText(page, "Sent")).toBeVisible();
  expect(acknowledgementCount).toBe(2);
  expect((await callApi(manager, "GET", `/rooms/${roomId}/messages`)).items).toHaveLength(1);
});

test("a reader who was offline learns of a deletion", async ({ openApp, employee, manager }) => {
  const [message] = await createMessages(manager, await createRoom(employee, manager), "Mistake");
  // The browser's offline mode can leave an open WebSocket working.
  const page = await openApp(employee, (page) =>
    dropServerFrames(page, (frame) => frame.includes("message:new")),
  );
  await openRoom(page);
  await getText(page, "Mistake").waitFor();
  await goOffline(page);

  await callApi(manager, "DELETE", `/messages/${message.id}`);
  await goOnline(page);

  await expect(getText(page, "This message was deleted")).toBeVisible();
  await expect(getText(page, "Mistake")).toHaveCount(0);
});

test("a reply from a phone whose clock is behind is last on both phones", async ({
  openApp,
  employee,
  manager,
}) => {
  await createMessages(manager, await createRoom(employee, manager), "Who opens?");
  const senderPage = await openApp(employee, (page) =>
    page.clock.setSystemTime(Date.now() - 7 * MINUTE_MS),
  );
  const pages = [senderPage, await openApp(manager)];
  for (const page of pages) await openRoom(page);

  await sendText(senderPage, "I do");

  await getText(senderPage, "Read by 1").waitFor();
  for (const page of pages) {
    await expect(async () => {
      const questionBox = await getText(page, "Who opens?").boundingBox();
      const replyBox = await getText(page, "I do").boundingBox();
      expect(replyBox?.y).toBeGreaterThan(questionBox?.y ?? Infinity);
    }).toPass();
  }
});
