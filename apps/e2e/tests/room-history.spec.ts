import { callApi } from "../support/api";
import { expect, test } from "../support/fixtures";
import { getButton, getText } from "../support/locators";
import { buildTexts, createMessages, createRoom, openRoom } from "../support/rooms";

test("older messages load without changing the scroll position", async ({
  openApp,
  employee,
  manager,
}) => {
  await createMessages(employee, await createRoom(employee, manager), ...buildTexts("Note", 80));
  const page = await openApp(employee);
  let releaseOlderPage = () => {};
  const release = new Promise<void>((resolve) => (releaseOlderPage = resolve));
  await page.route(/messages\?cursor=/, (route) => release.then(() => route.continue()));
  await openRoom(page);
  await getText(page, "Note 31").scrollIntoViewIfNeeded();
  await getButton(page, "Jump to latest").waitFor();
  const expectedBox = await getText(page, "Note 32").boundingBox();

  releaseOlderPage();

  await getText(page, "Note 30").waitFor();
  await expect.poll(() => getText(page, "Note 32").boundingBox()).toEqual(expectedBox);
});

test("Jump to latest scrolls to the newest message", async ({ openApp, employee, manager }) => {
  await createMessages(employee, await createRoom(employee, manager), ...buildTexts("Note", 80));
  const page = await openApp(employee);
  await openRoom(page);
  await getText(page, "Note 31").scrollIntoViewIfNeeded();
  await getText(page, "Note 30").waitFor();

  await getButton(page, "Jump to latest").click();

  await expect(getText(page, "Note 80")).toBeInViewport();
});

test("a room opens at the first unread message", async ({ openApp, employee, manager }) => {
  const roomId = await createRoom(employee, manager);
  await createMessages(manager, roomId, ...buildTexts("Note", 48));
  await callApi(employee, "PUT", `/rooms/${roomId}/read-marker`, { sequenceNumber: 8 });
  const page = await openApp(employee);

  await openRoom(page);

  await expect(getText(page, "New messages")).toBeInViewport();
  await expect(getText(page, "Note 9")).toBeInViewport();
});
