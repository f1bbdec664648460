import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";

import { nativeFilePicker } from "./nativeFilePicker";

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");

const file = new File(Paths.cache, "IMG_1.jpg");
const asset = { uri: file.uri, mimeType: "image/jpeg" };
const expectedFile = { uri: file.uri, fileName: "IMG_1.jpg", mime: "image/jpeg", sizeBytes: 5 };

function setPermissions(granted: boolean) {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted });
  jest.mocked(ImagePicker.requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted });
}

beforeEach(() => {
  file.write("photo");
  setPermissions(true);
});

it("reads the name and size of a new photo from its file", async () => {
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ assets: [asset] });

  expect(await nativeFilePicker.pickFiles("camera", 1)).toEqual([expectedFile]);
});

it("asks the library for at most maxCount photos in a compatible format", async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ assets: [asset] });

  await nativeFilePicker.pickFiles("library", 3);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 3, preferredAssetRepresentationMode: "compatible" }),
  );
});

it("keeps the name of a picked document", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ ...asset, name: "勤務表.jpg" }] });

  expect(await nativeFilePicker.pickFiles("documents", 1)).toEqual([
    { ...expectedFile, fileName: "勤務表.jpg" },
  ]);
});

it.each([
  ["camera", ImagePicker.launchCameraAsync],
  ["library", ImagePicker.launchImageLibraryAsync],
  ["documents", getDocumentAsync],
] as const)("returns no files when the %s picker is canceled", async (source, launchPicker) => {
  jest.mocked(launchPicker).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFilePicker.pickFiles(source, 1)).toEqual([]);
});

it.each(["camera", "library"] as const)("reports a denied %s permission", async (source) => {
  setPermissions(false);

  expect(await nativeFilePicker.pickFiles(source, 1)).toBe("denied");
});

it("reports the storage permission that the camera needs on Android 9 as denied", async () => {
  const error = Object.assign(new Error(), { code: "ERR_USER_REJECTED_PERMISSIONS" });
  jest.mocked(ImagePicker.launchCameraAsync).mockRejectedValue(error);

  expect(await nativeFilePicker.pickFiles("camera", 1)).toBe("denied");
});

it.each([
  ["a photo", { assets: [asset] }, [expectedFile]],
  ["an error", { code: "ERR_FAILED_TO_PICK_MEDIA", message: "" }, []],
  ["nothing", null, []],
])("converts a pending result of %s", async (_description, result, expectedFiles) => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result);

  expect(await nativeFilePicker.takePendingFiles()).toEqual(expectedFiles);
});
