import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";

import { nativeFileViewer } from "./nativeFileViewer";

jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const FILE = { uri: "file:///cache/menu.pdf", fileName: "menu.pdf", mime: "application/pdf" };
const SHARE_OPTIONS = { mimeType: FILE.mime, dialogTitle: FILE.fileName };

afterEach(() => jest.clearAllMocks());

it("shares a file through the share sheet", async () => {
  await nativeFileViewer.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, SHARE_OPTIONS);
});

it("opens a file in the share sheet when no activity views its type", async () => {
  jest.mocked(startActivityAsync).mockRejectedValue(new Error("No Activity found"));

  await nativeFileViewer.openFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, SHARE_OPTIONS);
});
