import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { DeviceFile, FileViewer } from "./FileServices";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function shareFile({ uri, fileName, mime }: DeviceFile): Promise<void> {
  return shareAsync(uri, { mimeType: mime, dialogTitle: fileName });
}

async function openAndroidViewer(file: DeviceFile): Promise<void> {
  try {
    await startActivityAsync("android.intent.action.VIEW", {
      data: new File(file.uri).contentUri,
      type: file.mime,
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch {
    // No installed app views this type.
    await shareFile(file);
  }
}

export const nativeFileViewer: FileViewer = {
  // On iOS the share sheet offers the preview and the apps that open the type.
  openFile: Platform.OS === "android" ? openAndroidViewer : shareFile,
  shareFile,
};
