import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { ProgressBar } from "../../components/ProgressBar";
import { spacing } from "../../theme/tokens";
import { type DraftFile, getFileKey } from "./localFiles";
import { selectUpload } from "./uploadsSlice";

/** A bar along the bottom edge of its parent while `file` uploads. */
export function UploadProgress({ file }: { file: DraftFile }) {
  const upload = useSelector((state: RootState) => selectUpload(state, getFileKey(file)));
  if (upload?.status !== "uploading") return null;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Sending ${file.fileName}`}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={upload.percent}
      style={styles.bar}
    >
      <ProgressBar percent={upload.percent} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: "absolute", left: spacing.md, right: spacing.md, bottom: spacing.xxs + 1 },
});
