import type { FileServices } from "./FileServices";
import { nativeDownloadCache } from "./nativeDownloadCache";
import { nativeFilePicker } from "./nativeFilePicker";
import { nativeFileViewer } from "./nativeFileViewer";
import { nativeLocalFileStorage } from "./nativeLocalFileStorage";

export const nativeFileServices: FileServices = {
  filePicker: nativeFilePicker,
  localFileStorage: nativeLocalFileStorage,
  downloadCache: nativeDownloadCache,
  fileViewer: nativeFileViewer,
};
