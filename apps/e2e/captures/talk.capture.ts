import { callApi, createMember } from "../support/api";
import { buildPdf, buildPhoto, pickFiles } from "../support/files";
import { test } from "../support/fixtures";
import { getButton, getField, getText, openTab } from "../support/locators";
import { goOffline } from "../support/network";
import { createMessages, openRoom, pressAndHold, sendText } from "../support/rooms";
import { captureScreen, pressAndCapture, signInAsDemoUser } from "../support/screenshots";

test("an employee's rooms", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"));
  await openRoom(page, "Lucía Vega");
  await getField(page, "Your message").fill("Could you show me the");
  await pressAndCapture(page, "Back", "talk");

  await openRoom(page);
  await captureScreen(page, "room");

  await pressAndHold(getText(page, "I'll bring the crates at 7."));
  await captureScreen(page, "message-menu");
  await pressAndCapture(page, "Delete", "message-delete");
  await getButton(page, "Cancel").click();

  await pressAndHold(getText(page, "The mugs go in last, please."));
  await getButton(page, "Reply").click();
  await getButton(page, "Add a photo or document").click();
  await pickFiles(page, "Choose a document", buildPhoto(), buildPdf("Packing list.pdf"));
  await getField(page, "Your message").fill("Will do. Is this list still the right one for us?");
  await captureScreen(page, "room-composer");
});

test("finding people", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("ren"));
  await openTab(page, "Talk");
  await page.getByRole("searchbox", { name: "Search rooms and people" }).fill("ma");
  await getText(page, "People").waitFor();
  await captureScreen(page, "talk-search");

  await getButton(page, "Clear search").click();
  await getButton(page, "New room").click();
  await getField(page, /^Room name/).fill("Closing crew");
  await page.getByRole("checkbox", { name: /Chloe Martin/ }).click();
  await page.getByRole("checkbox", { name: /Lucía Vega/ }).click();
  await captureScreen(page, "new-room");
});

test("a creator's room details", async ({ openApp }) => {
  const page = await openApp(await signInAsDemoUser("maya"));
  await openRoom(page);
  await pressAndCapture(page, "Room details", "room-details");

  for (const [buttonName, screenName, closeName] of [
    ["Photos and files", "room-files", "Back"],
    ["Rename room", "room-rename", "Close"],
    ["Add people", "room-add-people", "Close"],
    ["Remove Tom Becker", "room-remove-member", "Cancel"],
    ["Leave room", "room-leave", "Cancel"],
  ]) {
    await pressAndCapture(page, buttonName, screenName);
    await getButton(page, closeName).click();
  }
});

test("empty, long, failed and offline", async ({ openApp, hqAdmin, store, employee }) => {
  const page = await openApp(employee);
  await page.routeWebSocket(/socket\.io/, (client) => {
    const server = client.connectToServer();
    client.onMessage((frame) =>
      frame.includes("message:send") ? client.close() : server.send(frame),
    );
  });
  await openTab(page, "Talk");
  await captureScreen(page, "talk-empty");

  const name = "Maximiliane Wolfeschlegelsteinhausen-Ito";
  const manager = await createMember(hqAdmin, store, "manager", name);
  await createMember(hqAdmin, store, "manager", "Maya Okafor");
  const room = await callApi(employee, "POST", "/rooms", { memberIds: [manager.id] });
  await page.goto("/");
  await pressAndCapture(page, "Manager, Message", "choose-manager");
  await pressAndCapture(page, /^Maximiliane/, "room-empty");

  await createMessages(manager, room.id, "明日は棚卸です。".repeat(4), "x".repeat(80));
  await sendText(page, "Do we need the card reader too?");
  await getButton(page, "Not sent. Tap to retry").waitFor({ timeout: 45_000 });
  await getText(page, /^Couldn't send/).waitFor({ state: "hidden" });
  await goOffline(page);
  await sendText(page, "And the spare aprons?");
  await captureScreen(page, "room-offline");

  await pressAndHold(getText(page, "And the spare aprons?"));
  await captureScreen(page, "queued-message-menu");
});
