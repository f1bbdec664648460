import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { RowChevron } from "../../components/RowChevron";
import { buildRemoteFile } from "./downloadThunks";
import { formatFileSize } from "./fileSize";
import { getFileType } from "./fileTypes";
import { type DraftFile, isUploadedFile } from "./localFiles";
import { UploadProgress } from "./UploadProgress";
import { useRemoteFile } from "./useRemoteFile";

/** A press opens an uploaded document in the system viewer. */
export function DocumentCard({ file, onLongPress }: { file: DraftFile; onLongPress?: () => void }) {
  const { presentFile, isLoading } = useRemoteFile("openFile");
  const { icon, tone, label } = getFileType(file);
  const indicator = isLoading ? <ActivityIndicator size={18} /> : <RowChevron />;

  return (
    <Card>
      <View>
        <ListRow
          title={file.fileName}
          subtitle={`${label} · ${formatFileSize(file.sizeBytes)}`}
          leading={<IconTile icon={icon} tone={tone} />}
          trailing={isUploadedFile(file) && indicator}
          aria-busy={isLoading}
          {...(isUploadedFile(file) && {
            onPress: () => presentFile(buildRemoteFile(file)),
            onLongPress,
          })}
        />
        <UploadProgress file={file} />
      </View>
    </Card>
  );
}
