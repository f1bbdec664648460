import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens";
import { DocumentCard } from "./DocumentCard";
import { ImageGrid } from "./ImageGrid";
import { type DraftFile, getFileKey } from "./localFiles";

interface AttachmentListProps {
  files: DraftFile[];
  onLongPress?: () => void;
}

/** The files of a post or message, sent or not: a grid of its images, then its documents. */
export function AttachmentList({ files, onLongPress }: AttachmentListProps) {
  if (files.length === 0) return null;
  const documents = files.filter((file) => file.kind === "document");

  return (
    <View style={styles.list}>
      <ImageGrid files={files} onLongPress={onLongPress} />
      {documents.map((file) => (
        <DocumentCard key={getFileKey(file)} file={file} onLongPress={onLongPress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
