import CameraIcon from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import PaperclipIcon from "lucide-react-native/icons/paperclip";
import { useState } from "react";

import { ActionSheet } from "../../components/ActionSheet";
import { showToast } from "../../components/toast";
import { useAppDispatch, useAppServices } from "../../device/appServices";
import type { FileSource, PickedFile } from "../../device/FileServices";
import { formatCount } from "../../lib/text";
import { validateFile } from "./fileTypes";
import { type LocalFile, saveLocalFile } from "./localFiles";
import { PermissionSheet } from "./PermissionSheet";

export const FILE_SOURCES = [
  { source: "camera", icon: CameraIcon, title: "Take a photo" },
  { source: "library", icon: ImageIcon, title: "Choose a photo" },
  { source: "documents", icon: PaperclipIcon, title: "Choose a document" },
] as const;

interface FilePickerOptions {
  /** How many more files the form can take. */
  maxCount: number;
  onPick: (files: LocalFile[]) => void;
}

/** Picks, checks and stores files. The caller renders `sheets`. */
export function useFilePicker({ maxCount, onPick }: FilePickerOptions) {
  const dispatch = useAppDispatch();
  const { filePicker } = useAppServices().device;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [deniedSource, setDeniedSource] = useState<FileSource | null>(null);

  async function pickFiles(source: FileSource): Promise<void> {
    if (maxCount <= 0) return showToast("error", "Remove a file to make room for another.");
    try {
      const result = await filePicker.pickFiles(source, maxCount);
      if (result === "denied") return setDeniedSource(source);

      const errorMessage = describeRefusal(result, maxCount);
      if (errorMessage) showToast("error", errorMessage);
      const validFiles = result.filter((file) => !validateFile(file)).slice(0, maxCount);
      if (validFiles.length === 0) return;
      onPick(await Promise.all(validFiles.map((file) => dispatch(saveLocalFile(file)))));
    } catch {
      showToast("error", "We couldn't attach that. Check your phone's free space and try again.");
    }
  }

  const sheets = (
    <>
      {isMenuOpen && (
        <ActionSheet
          actions={FILE_SOURCES.map(({ source, ...row }) => ({
            ...row,
            onPress: () => pickFiles(source),
          }))}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {deniedSource && (
        <PermissionSheet source={deniedSource} onClose={() => setDeniedSource(null)} />
      )}
    </>
  );

  return { pickFiles, openSourceMenu: () => setIsMenuOpen(true), sheets };
}

/** Describes the first of `files` that is left out. The others are still attached. */
function describeRefusal(files: PickedFile[], maxCount: number): string | null {
  for (const file of files) {
    const message = validateFile(file);
    if (message) return files.length > 1 ? `${file.fileName}: ${message}` : message;
  }
  if (files.length <= maxCount) return null;
  return `There was room for only ${formatCount(maxCount, "more file")}.`;
}
