import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import type { PickedFile } from "../../device/FileServices";
import { buildAttachment, buildPost, HOME_STORE_ID } from "../../testing/builders";
import { buildErrorResponse, buildPendingResponse, mockEndpoint } from "../../testing/mockServer";
import { pressButton, renderScreen } from "../../testing/renderScreen";
import { buildPickedFile } from "../../testing/testFileServices";

const SAVED_FILE = buildAttachment();

/** Opens the editor of a post that has one file, and answers the photo picker with `pickerResult`. */
async function pickInEditor(pickerResult: PickedFile[] | "denied") {
  const post = buildPost({ attachments: [SAVED_FILE] });
  mockEndpoint("get", `/posts/${post.id}`, post);
  const updates = mockEndpoint("patch", `/posts/${post.id}`, post);
  const { device } = (await renderScreen("EditPost", { postId: post.id })).services;
  jest.mocked(device.filePicker.pickFiles).mockResolvedValue(pickerResult);
  await pressButton("Choose a photo");
  return { device, updates };
}

it("saves the kept and the uploaded files in order", async () => {
  const uploadedFile = buildAttachment();
  mockEndpoint("post", "/attachments", uploadedFile);
  const { updates } = await pickInEditor([buildPickedFile()]);

  await pressButton("Save");

  await waitFor(() => expect(updates).toHaveLength(1));
  expect(updates[0].body).toMatchObject({ attachmentIds: [SAVED_FILE.id, uploadedFile.id] });
});

it.each([
  ["Take a photo", "camera"],
  ["Choose a photo", "library"],
  ["Choose a document", "documents"],
])("answers %s with the picker %s", async (buttonName, expectedSource) => {
  const { services } = await renderScreen("NewPost", { groupId: HOME_STORE_ID });

  await pressButton(buttonName);

  expect(services.device.filePicker.pickFiles).toHaveBeenCalledWith(expectedSource, 10);
});

it("scrolls to an added file, but not after a removal", async () => {
  const scrollToEnd = jest.spyOn(ScrollView.prototype, "scrollToEnd").mockClear();
  await pickInEditor([buildPickedFile()]);
  const emitContentSizeChange = () =>
    fireEvent(screen.getByLabelText("Add a photo or document"), "contentSizeChange");
  await screen.findByText("2 of 10");

  emitContentSizeChange();
  await pressButton("Remove shelf.jpg");
  emitContentSizeChange();

  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

it("removes a file", async () => {
  await pickInEditor([buildPickedFile()]);

  await pressButton("Remove shelf.jpg");

  expect(screen.getByText("1 of 10")).toBeOnTheScreen();
});

it("shows the progress of an upload", async () => {
  mockEndpoint("post", "/attachments", buildPendingResponse);
  await pickInEditor([buildPickedFile()]);

  await pressButton("Save");

  expect(await screen.findByRole("progressbar", { name: "Sending shelf.jpg" })).toBeOnTheScreen();
});

it("uploads only the failed file on a retry", async () => {
  const failure = buildErrorResponse(503, "storage_unavailable", "Try again in a moment.");
  const responses = [buildAttachment(), failure, buildAttachment()];
  const uploads = mockEndpoint("post", "/attachments", () => responses.shift());
  const { updates } = await pickInEditor([buildPickedFile(), buildPickedFile()]);
  await pressButton("Save");
  await screen.findByText("Try again in a moment.");

  await pressButton("Save");

  await waitFor(() => expect(updates).toHaveLength(1));
  expect(uploads).toHaveLength(3);
});

it("reports a stored file that has disappeared", async () => {
  const { localFileStorage } = (await pickInEditor([buildPickedFile()])).device;
  await localFileStorage.deleteFiles(await localFileStorage.listLocalIds());

  await pressButton("Save");

  expect(await screen.findByText(/^A file is no longer on this phone/)).toBeOnTheScreen();
});

it("names a refused file", async () => {
  await pickInEditor([buildPickedFile({ fileName: "logo.svg" }), buildPickedFile()]);

  expect(await screen.findByText("logo.svg: File type not supported")).toBeOnTheScreen();
});

it("attaches the valid files that are picked with a refused one", async () => {
  await pickInEditor([buildPickedFile({ fileName: "logo.svg" }), buildPickedFile()]);

  expect(await screen.findByText("2 of 10")).toBeOnTheScreen();
});

it("attaches no more than 10 files", async () => {
  await pickInEditor(Array.from({ length: 10 }, () => buildPickedFile()));

  expect(await screen.findByText("There was room for only 9 more files.")).toBeOnTheScreen();
  expect(screen.getByText("10 of 10")).toBeOnTheScreen();
});

it("offers the system settings when the permission is denied", async () => {
  const { device } = await pickInEditor("denied");
  await screen.findByText("Allow access to your photos");

  await pressButton("Open settings");

  expect(device.openSystemSettings).toHaveBeenCalled();
});
