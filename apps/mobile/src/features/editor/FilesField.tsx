import { StyleSheet, View } from "react-native";

import { SectionTitle } from "../../components/SectionTitle";
import { spacing } from "../../theme/tokens";
import { AttachmentStrip } from "../attachments/AttachmentStrip";
import { MAX_FILE_COUNT, useFilesField } from "./useFilesField";

export function FilesField() {
  const { files, removeFile, openSourceMenu, sheets } = useFilesField();

  return (
    <View style={styles.field}>
      <SectionTitle title="Attachments" detail={`${files.length} of ${MAX_FILE_COUNT}`} />
      <AttachmentStrip
        files={files}
        onRemove={removeFile}
        onAdd={files.length < MAX_FILE_COUNT ? openSourceMenu : undefined}
      />
      {sheets}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
