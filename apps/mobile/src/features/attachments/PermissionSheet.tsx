import CameraOffIcon from "lucide-react-native/icons/camera-off";
import FileLockIcon from "lucide-react-native/icons/file-lock";
import ImageOffIcon from "lucide-react-native/icons/image-off";

import { PromptSheet } from "../../components/PromptSheet";
import { useAppServices } from "../../device/appServices";
import type { FileSource } from "../../device/FileServices";

const EXPLANATIONS = {
  camera: { icon: CameraOffIcon, subject: "camera", action: "take a photo" },
  library: { icon: ImageOffIcon, subject: "photos", action: "attach a photo" },
  documents: { icon: FileLockIcon, subject: "files", action: "attach a document" },
};

interface PermissionSheetProps {
  source: FileSource;
  onClose: () => void;
}

export function PermissionSheet({ source, onClose }: PermissionSheetProps) {
  const { device } = useAppServices();
  const { icon, subject, action } = EXPLANATIONS[source];

  return (
    <PromptSheet
      icon={icon}
      tone="warning"
      title={`Allow access to your ${subject}`}
      message={`Kairan can't ${action} until you allow it in your phone's settings.`}
      acceptLabel="Open settings"
      cancelLabel="Not now"
      onAccept={() => {
        onClose();
        void device.openSystemSettings();
      }}
      onClose={onClose}
    />
  );
}
