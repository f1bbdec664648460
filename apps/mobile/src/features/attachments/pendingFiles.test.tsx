import { screen } from "@testing-library/react-native";

import { HOME_STORE_ID } from "../../testing/builders";
import { pressButton, renderApp, renderScreen } from "../../testing/renderScreen";
import { mockRoom, renderRoom } from "../../testing/rooms";
import { buildPickedFile } from "../../testing/testFileServices";

const renderEditor = () => renderScreen("NewPost", { groupId: HOME_STORE_ID });

async function restartDuringCamera({ services: { device }, closeApp }, pendingFiles) {
  device.filePicker.pickFiles.mockReturnValue(new Promise(() => {}));
  await pressButton("Take a photo");
  await closeApp();
  device.filePicker.takePendingFiles.mockResolvedValueOnce(pendingFiles);
  await renderApp(device);
}

it("reopens the editor with one copy of the photo", async () => {
  await restartDuringCamera(await renderEditor(), [buildPickedFile()]);

  expect(await screen.findByText("1 of 10")).toBeOnTheScreen();
});

it("reopens the room with the photo in its draft", async () => {
  mockRoom();
  const app = await renderRoom();
  await pressButton("Add a photo or document");

  await restartDuringCamera(app, [buildPickedFile()]);

  expect(await screen.findByRole("button", { name: "Remove shelf.jpg" })).toBeOnTheScreen();
});

it("starts on Home if the camera returned no photo", async () => {
  await restartDuringCamera(await renderEditor(), []);

  expect(await screen.findByText(/^No posts yet/)).toBeOnTheScreen();
});
