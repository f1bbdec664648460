import { useRoute } from "@react-navigation/native";
import CameraIcon from "lucide-react-native/icons/camera";
import ImageIcon from "lucide-react-native/icons/image";
import PaperclipIcon from "lucide-react-native/icons/paperclip";
import { useEffect, useEffectEvent, useState } from "react";
import { useSelector, useStore } from "react-redux";

import { ActionSheet } from "../../components/ActionSheet";
import { showToast } from "../../components/toast";
import { useAppDispatch, useAppServices } from "../../device/appServices";
import type { FileSource, PickedFile } from "../../device/FileServices";
import type { LocalFile } from "./localFiles";
import { pendingFilesConsumed, pickerOpened, selectPendingFiles } from "./pendingFilesSlice";
import { PermissionSheet } from "./PermissionSheet";
import { storePickedFiles } from "./storePickedFiles";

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
  const route = useRoute();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { filePicker } = useAppServices().device;
  const hasPendingFiles = useSelector((state: RootState) => !!selectPendingFiles(state, route));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [deniedSource, setDeniedSource] = useState<FileSource | null>(null);

  async function attachFiles(files: PickedFile[]): Promise<void> {
    const localFiles = await dispatch(storePickedFiles(files, maxCount));
    if (localFiles.length > 0) onPick(localFiles);
  }

  async function pickFiles(source: FileSource): Promise<void> {
    if (maxCount <= 0) return showToast("error", "Remove a file to make room for another.");

    dispatch(pickerOpened({ name: route.name, params: route.params }));
    try {
      const result = await filePicker.pickFiles(source, maxCount);
      if (result === "denied") return setDeniedSource(source);
      await attachFiles(result);
    } catch {
      showAttachError();
    }
  }

  const attachPendingFiles = useEffectEvent(() => {
    // Another picker of this screen may have consumed them in the same commit.
    const files = selectPendingFiles(store.getState(), route);
    if (!files) return;
    dispatch(pendingFilesConsumed());
    attachFiles(files).catch(showAttachError);
  });

  useEffect(() => {
    if (hasPendingFiles) attachPendingFiles();
  }, [hasPendingFiles]);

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

function showAttachError(): void {
  showToast("error", "We couldn't attach that. Check your phone's free space and try again.");
}
