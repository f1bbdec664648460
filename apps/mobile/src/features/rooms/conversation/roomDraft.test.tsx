import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildAttachment } from "../../../testing/builders";
import { mockEndpoint } from "../../../testing/mockServer";
import { fillField, pressButton, renderTab } from "../../../testing/renderScreen";
import { buildMessage, mockRoom, renderRoom, ROOM_ID } from "../../../testing/rooms";
import { buildPickedFile } from "../../../testing/testFileServices";

let app, device;

async function restartInRoom() {
  await app.closeApp();
  app = await renderRoom(ROOM_ID, device);
}

beforeEach(async () => {
  mockRoom([buildMessage(1)]);
  app = await renderRoom();
  device = app.services.device;
});

describe("a picked photo", () => {
  beforeEach(async () => {
    device.filePicker.pickFiles.mockResolvedValue([buildPickedFile()]);
    await pressButton("Add a photo or document");
    await pressButton("Choose a photo");
    await screen.findByRole("button", { name: "Remove shelf.jpg" });
  });

  it("can be sent after a restart", async () => {
    const attachment = buildAttachment();
    mockEndpoint("post", "/attachments", attachment);
    await restartInRoom();

    await pressButton("Send message");

    await waitFor(() => expect(app.getRequests()).toMatchObject([{ attachmentId: attachment.id }]));
  });

  it("is previewed as a draft in the room list", async () => {
    await app.closeApp();

    await renderTab("Talk", device);

    expect(await screen.findByRole("button", { name: /Draft: Photo/ })).toBeOnTheScreen();
  });

  it("is deleted from the phone when it is removed", async () => {
    await pressButton("Remove shelf.jpg");

    expect(await device.localFileStorage.listLocalIds()).toEqual([]);
  });
});

describe("a reply target", () => {
  beforeEach(async () => {
    await userEvent.longPress(await screen.findByText("Message 1"), { duration: 700 });
    await pressButton("Reply");
  });

  it("is sent after a restart", async () => {
    await fillField("Your message", "On my way");
    await restartInRoom();

    await pressButton("Send message");

    expect(app.getRequests()).toMatchObject([{ text: "On my way", replyToId: "message-1" }]);
  });

  it("is cleared when its message is deleted", async () => {
    const tombstone = buildMessage(2, { kind: "tombstone", deletedMessageId: "message-1" });

    await app.emitServerEvent("message:new", tombstone);

    expect(screen.queryByRole("button", { name: "Cancel reply" })).not.toBeOnTheScreen();
  });
});
