import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";

import type { FilePicker, PickedFile } from "./FileServices";

// At full quality, the JPEG of a recent camera can exceed the size limit for images.
const CAMERA_QUALITY = 0.8;

function buildPickedFile(uri: string, fileName?: string | null, mime?: string): PickedFile {
  const file = new File(uri);
  return { uri, fileName: fileName ?? file.name, mime: mime ?? file.type, sizeBytes: file.size };
}

function listPickedImages({ assets }: ImagePicker.ImagePickerResult): PickedFile[] {
  return (assets ?? []).map((asset) => buildPickedFile(asset.uri, asset.fileName, asset.mimeType));
}

async function takePhoto(): Promise<PickedFile[] | "denied"> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return "denied";
  try {
    return listPickedImages(await ImagePicker.launchCameraAsync({ quality: CAMERA_QUALITY }));
  } catch (error) {
    // Before Android 10, the launch also asks for the storage permission.
    if (isPermissionError(error)) return "denied";
    throw error;
  }
}

function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && "code" in error && error.code === "ERR_USER_REJECTED_PERMISSIONS"
  );
}

async function pickPhotos(maxCount: number): Promise<PickedFile[] | "denied"> {
  if (!(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) return "denied";
  const result = await ImagePicker.launchImageLibraryAsync({
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
    // iOS returns HEIC otherwise.
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return listPickedImages(result);
}

async function pickDocuments(maxCount: number): Promise<PickedFile[]> {
  // No `type` filter: it would hide the Office files that a provider reports as octet streams.
  const { assets } = await getDocumentAsync({ multiple: maxCount > 1 });
  return (assets ?? []).map((asset) => buildPickedFile(asset.uri, asset.name, asset.mimeType));
}

const PICKERS = { camera: takePhoto, library: pickPhotos, documents: pickDocuments };

export const nativeFilePicker: FilePicker = {
  pickFiles: (source, maxCount) => PICKERS[source](maxCount),

  async takePendingFiles() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? listPickedImages(result) : [];
  },
};
