import { callApi, createMember, createPost } from "../support/api";
import { buildPdf, buildPhoto, downloadFile, pickFiles } from "../support/files";
import { expect, test } from "../support/fixtures";
import { getButton, getField, getText, openPost, openTab } from "../support/locators";
import { createMessages, createRoom, openRoom, pressAndHold, sendText } from "../support/rooms";
import { waitUntilPersisted } from "../support/storage";

test("check 7: only the two members see a room, and its PDF opens", async ({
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
  const { buffer } = await downloadFile(getButton(partnerPage, /^勤務表/));
  expect(buffer).toEqual(pdf.buffer);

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

test("a manager reads a message to the Manager card from the pending list", async ({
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
});

test("a profile opens the existing room with that person", async ({
  openApp,
  store,
  employee,
  manager,
}) => {
  const post = await createPost(manager, store);
  const room = await callApi(manager, "POST", "/rooms", { memberIds: [employee.id] });
  await createMessages(manager, room.id, "Can we talk?");
  const page = await openApp(employee);
  await openPost(page, post.title);

  await getButton(page, "Profile of Maya Okafor").click();
  await getButton(page, "Message Maya").click();

  await expect(getText(page, "Can we talk?")).toBeVisible();
});

test("a draft is restored in its own room only", async ({ openApp, employee, manager }) => {
  await createRoom(employee, manager);
  await callApi(employee, "POST", "/rooms", { memberIds: [manager.id] });
  const page = await openApp(employee);
  await openRoom(page);
  await getField(page, "Your message").fill("Could you");
  await getButton(page, "Back").click();
  await waitUntilPersisted(page, "composerDrafts", "Could you");

  await page.reload();

  await openTab(page, "Talk");
  await expect(getButton(page, /^Maya Okafor, No messages yet/)).toBeVisible();
  await getButton(page, /^Weekend crew, Draft: Could you/).click();
  await expect(getField(page, "Your message")).toHaveValue("Could you");
});
