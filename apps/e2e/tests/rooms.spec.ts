import { readFileSync } from "node:fs";

import { callApi, createMember, createPost } from "../support/api";
import { buildPdf, buildPhoto, pickFiles } from "../support/files";
import { expect, test } from "../support/fixtures";
import { getButton, getField, getText, openPost, openTab } from "../support/locators";
import {
  buildTexts,
  createMessages,
  createRoom,
  openRoom,
  pressAndHold,
  sendText,
} from "../support/rooms";

test("only the two members see a room, and its PDF opens", async ({
  openApp,
  hqAdmin,
  store,
  manager,
  employee,
}) => {
  const partner = await createMember(hqAdmin, store, "employee", "Lucía Vega");
  const thirdMember = await createMember(hqAdmin, store, "employee", "Tom Becker");
  const pdf = buildPdf("勤務表.pdf", "Week 2");
  const page = await openApp(employee);
  await openTab(page, "Talk");
  await expect(getText(page, "Start a room with your teammates")).toBeVisible();

  await getButton(page, "New room").click();
  await page.getByRole("checkbox", { name: /Lucía Vega/ }).click();
  await getButton(page, "Create").click();
  await getButton(page, "Add a photo or document").click();
  await pickFiles(page, "Choose a document", pdf);
  await getButton(page, "Send message").click();
  await getText(page, "Sent").waitFor();

  const partnerPage = await openApp(partner);
  await openRoom(partnerPage, "Ren Sato");
  const download = partnerPage.waitForEvent("download");
  await getButton(partnerPage, /^勤務表/).click();
  expect(readFileSync(await (await download).path())).toEqual(pdf.buffer);

  const [room] = (await callApi(employee, "GET", "/rooms")).items;
  const filePath = `/attachments/${room.lastMessage.attachmentId}`;
  for (const outsider of [thirdMember, manager, hqAdmin]) {
    expect((await callApi(outsider, "GET", "/rooms")).items).toEqual([]);
    for (const path of [`/rooms/${room.id}`, `/rooms/${room.id}/messages`, filePath]) {
      await expect(callApi(outsider, "GET", path)).rejects.toThrow("answered 404");
    }
  }
});

test("deleting a photo also removes it from a reply", async ({ openApp, employee, manager }) => {
  await createRoom(employee, manager);
  const [page, managerPage] = [await openApp(employee), await openApp(manager)];
  await openRoom(page);
  await openRoom(managerPage);
  await getButton(page, "Add a photo or document").click();
  await pickFiles(page, "Choose a photo", buildPhoto());
  await getButton(page, "Send message").click();
  await pressAndHold(getButton(managerPage, "Photo"));
  await getButton(managerPage, "Reply").click();
  await sendText(managerPage, "Nice shelf");
  await getText(page, "Nice shelf").waitFor();

  await pressAndHold(getButton(page, "Photo"));
  await getButton(page, "Delete").click();
  await getButton(page, "Delete message").click();

  await expect(getText(managerPage, "The original message isn't available")).toBeVisible();
  await expect(getButton(managerPage, "Photo")).toHaveCount(0);
});

test("a member sees the creator's changes at once", async ({
  openApp,
  hqAdmin,
  store,
  employee,
  manager,
}) => {
  await createMember(hqAdmin, store, "employee", "Tom Becker");
  await createRoom(employee, manager);
  const [page, memberPage] = [await openApp(employee), await openApp(manager)];
  await openRoom(memberPage);
  await openRoom(page);
  await getButton(page, "Room details").click();

  await getButton(page, "Rename room").click();
  await getField(page, /^Room name/).fill("Market crew");
  await getButton(page, "Save").click();
  await getButton(page, "Add people").click();
  await page.getByRole("checkbox", { name: /Tom Becker/ }).click();
  await getButton(page, "Add 1").click();
  await getButton(page, "Remove Tom Becker").click();
  await getButton(page, "Remove").click();
  await getButton(page, "Leave room").click();
  await getButton(page, "Leave").click();

  await expect(getText(page, "Start a room with your teammates")).toBeVisible();
  const lines = ["Ren renamed the room", "Ren added Tom", "Ren removed Tom", "Ren left"];
  for (const text of ["Market crew", "1 member", ...lines]) {
    await expect(getText(memberPage, text)).toBeVisible();
  }
});

test("a muted room is marked in the list", async ({ openApp, employee, manager }) => {
  await createRoom(employee, manager);
  const page = await openApp(employee);
  await openRoom(page);
  await getButton(page, "Room details").click();

  const response = page.waitForResponse(/mute$/);
  await page.getByRole("switch", { name: "Mute" }).click();
  await response;

  await page.goto("/");
  await openTab(page, "Talk");
  await expect(getButton(page, /^Weekend crew, muted/)).toBeVisible();
});

test("history loads upward without a jump", async ({ openApp, employee, manager }) => {
  await createMessages(employee, await createRoom(employee, manager), ...buildTexts("Note", 80));
  const page = await openApp(employee);
  let releaseOlderPage: () => void;
  const isReleased = new Promise<void>((resolve) => (releaseOlderPage = resolve));
  await page.route(/messages\?cursor=/, (route) => isReleased.then(() => route.continue()));
  await openRoom(page);
  await getText(page, "Note 31").scrollIntoViewIfNeeded();
  await getButton(page, "Jump to latest").waitFor();
  const expectedBox = await getText(page, "Note 32").boundingBox();

  releaseOlderPage();

  await getText(page, "Note 30").waitFor();
  expect(await getText(page, "Note 32").boundingBox()).toEqual(expectedBox);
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

test("a mention's notification opens its room", async ({ openApp, employee, manager }) => {
  await createRoom(employee, manager);
  const [page, managerPage] = [await openApp(employee), await openApp(manager)];
  await openRoom(page);
  await getField(page, "Your message").pressSequentially("@ma");
  await getButton(page, "Mention Maya Okafor").click();
  await getButton(page, "Send message").click();

  await openTab(managerPage, "Notifications");
  await getText(managerPage, "Weekend crew · @Maya Okafor").click();

  await expect(getText(managerPage, "@Maya Okafor")).toBeVisible();
});

test("the Manager card, the pending list and a profile open the same room", async ({
  openApp,
  store,
  employee,
  manager,
}) => {
  const post = await createPost(manager, store, { requiresConfirm: true });
  const [page, managerPage] = [await openApp(employee), await openApp(manager)];

  await getButton(page, "Manager, Message").click();
  await sendText(page, "Can we talk?");

  await openPost(managerPage, post.title);
  await getButton(managerPage, "Message Ren Sato").click();
  await expect(getText(managerPage, "Can we talk?")).toBeVisible();

  await getButton(page, "Back").click();
  await openPost(page, post.title);
  await getButton(page, "Profile of Maya Okafor").click();
  await getButton(page, "Message Maya").click();
  await expect(getText(page, "Can we talk?")).toBeVisible();
});
