import { startActivityAsync } from "expo-intent-launcher";

import { nativeFileViewer } from "./nativeFileViewer";

jest.mock("expo-file-system", () => ({
  File: jest.fn((uri) => ({ contentUri: uri.replace("file:", "content:") })),
}));
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({}));

it("opens a document in the viewer with read permission for its content URI", async () => {
  await nativeFileViewer.openFile({
    uri: "file:///a.pdf",
    fileName: "a.pdf",
    mime: "application/pdf",
  });

  expect(startActivityAsync).toHaveBeenCalledWith("android.intent.action.VIEW", {
    data: "content:///a.pdf",
    type: "application/pdf",
    flags: 1,
  });
});
