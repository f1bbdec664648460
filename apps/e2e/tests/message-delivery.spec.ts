import { callApi } from "../support/api";
import { expect, test } from "../support/fixtures";
import { getButton, getField, getText, openTab } from "../support/locators";
import { goOffline, goOnline, restartOffline } from "../support/network";
import { createMessages, createRoom, openRoom, sendText } from "../support/rooms";

test("a message sent offline shows as sending, then as sent after reconnection", async ({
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
  await expect(getText(page, "Sending…")).toBeVisible();
  await goOnline(page);

  await expect(getText(page, "Sent")).toBeVisible();
  await openRoom(readerPage);
  await expect(getText(readerPage, "Running late")).toHaveCount(1);
  await expect(getText(page, "Read by 1")).toBeVisible();
});

test("messages and the queue survive a restart offline and an expired token", async ({
  openApp,
  employee,
  manager,
}) => {
  await createMessages(manager, await createRoom(employee, manager), "Who opens?");
  const page = await openApp(employee);
  await openRoom(page);
  await getText(page, "Who opens?").waitFor();
  await goOffline(page);
  await sendText(page, "I do");
  await getButton(page, "Back").click();

  await page.evaluate(() => {
    const tokens = JSON.parse(localStorage["preview.tokens"]);
    localStorage["preview.tokens"] = JSON.stringify({ ...tokens, accessToken: "expired" });
  });
  await restartOffline(page);
  await openRoom(page);
  await expect(getText(page, "Who opens?")).toBeVisible();
  await goOnline(page);

  await expect(getText(page, "Sent")).toBeVisible();
  await expect(getText(page, "I do")).toHaveCount(1);
});

test("a resend after a lost acknowledgement makes one message", async ({
  openApp,
  employee,
  manager,
}) => {
  const roomId = await createRoom(employee, manager);
  const page = await openApp(employee);
  let sendCount = 0;
  await page.routeWebSocket(/socket\.io/, (client) => {
    const server = client.connectToServer();
    client.onMessage((frame) => {
      if (frame.includes("message:send")) sendCount += 1;
      server.send(frame);
    });
    server.onMessage((frame) => {
      if (sendCount !== 1 || !frame.includes("Only once")) client.send(frame);
    });
  });
  // Otherwise the sync finds the message before it is resent.
  await page.route(/since=/, (route) => route.abort());
  await page.reload();
  await openRoom(page);

  await sendText(page, "Only once");

  await expect(getText(page, "Sent")).toBeVisible({ timeout: 30_000 });
  expect(sendCount).toBe(2);
  expect((await callApi(manager, "GET", `/rooms/${roomId}/messages`)).items).toHaveLength(1);
});

test("a reader who was offline learns of a deletion", async ({ openApp, employee, manager }) => {
  const [message] = await createMessages(manager, await createRoom(employee, manager), "Mistake");
  const page = await openApp(employee);
  // The browser's offline mode can leave an open WebSocket working.
  await page.routeWebSocket(/socket\.io/, (client) =>
    client.connectToServer().onMessage((frame) => {
      if (!frame.includes("message:new")) client.send(frame);
    }),
  );
  await page.reload();
  await openRoom(page);
  await getText(page, "Mistake").waitFor();
  await goOffline(page);

  await callApi(manager, "DELETE", `/messages/${message.id}`);
  await goOnline(page);

  await expect(getText(page, "This message was deleted")).toBeVisible();
  await expect(getText(page, "Mistake")).toHaveCount(0);
});

test("a reply from a slow clock is last on both phones", async ({ openApp, employee, manager }) => {
  await createMessages(manager, await createRoom(employee, manager), "Who opens?");
  const pages = [await openApp(employee), await openApp(manager)];
  await pages[0].clock.setSystemTime(Date.now() - 7 * 60_000);
  await pages[0].reload();
  for (const page of pages) await openRoom(page);

  await sendText(pages[0], "I do");

  await getText(pages[0], "Read by 1").waitFor();
  for (const page of pages) {
    const question = await getText(page, "Who opens?").boundingBox();
    expect((await getText(page, "I do").boundingBox()).y).toBeGreaterThan(question.y);
  }
});

test("a draft is restored in its own room only", async ({ openApp, employee, manager }) => {
  await createRoom(employee, manager);
  await callApi(employee, "POST", "/rooms", { memberIds: [manager.id] });
  const page = await openApp(employee);
  await openRoom(page);
  await getField(page, "Your message").fill("Could you");
  await getButton(page, "Back").click();

  await page.reload();

  await openTab(page, "Talk");
  await expect(getButton(page, /^Maya Okafor, No messages yet/)).toBeVisible();
  await getButton(page, /^Weekend crew, Draft: Could you/).click();
  await expect(getField(page, "Your message")).toHaveValue("Could you");
});
