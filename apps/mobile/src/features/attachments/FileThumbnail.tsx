import { Image } from "expo-image";
import ImageOffIcon from "lucide-react-native/icons/image-off";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "../../components/Icon";
import { useAppServices } from "../../device/appServices";
import { createStyles } from "../../theme/createStyles";
import { AttachmentImage } from "./AttachmentImage";
import { type DraftFile, isLocalFile } from "./localFiles";

/** A picked or uploaded image, cropped to fill its parent. */
export function FileThumbnail({ file }: { file: DraftFile }) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.placeholder]}>
      {isLocalFile(file) ? (
        <LocalImage key={file.localId} localId={file.localId} />
      ) : (
        <AttachmentImage
          attachmentId={file.id}
          fallback={<Icon icon={ImageOffIcon} color="onSurfaceMuted" />}
        />
      )}
    </View>
  );
}

function LocalImage({ localId }: { localId: string }) {
  const { localFileStorage } = useAppServices().device;
  const [uri, setUri] = useState<string>();

  useEffect(() => {
    void localFileStorage.getFileUri(localId).then(setUri);
  }, [localFileStorage, localId]);

  return <Image alt="" source={uri} cachePolicy="none" style={StyleSheet.absoluteFill} />;
}

const useStyles = createStyles(({ colors }) => ({
  placeholder: {
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surfaceVariant,
  },
}));
