import { useNavigation } from "@react-navigation/native";
import DownloadIcon from "lucide-react-native/icons/download";
import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import FileTextIcon from "lucide-react-native/icons/file-text";
import PencilIcon from "lucide-react-native/icons/pencil";
import TrashIcon from "lucide-react-native/icons/trash";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import type { BroadcastReport } from "../../api/schema";
import { ActionSheet } from "../../components/ActionSheet";
import { HeaderIconButton } from "../../components/HeaderIconButton";
import { spacing } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { useConfirmationExport } from "../confirmations/useConfirmationExport";
import { DeletePostSheet } from "../posts/DeletePostSheet";

/** The export button and the menu in the header of a report. */
export function ReportActions({ report: { id, post } }: { report: BroadcastReport }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { exportConfirmations, isExporting } = useConfirmationExport();
  const [openSheet, setOpenSheet] = useState<"menu" | "delete" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <View style={styles.row}>
      {isExporting && <ActivityIndicator aria-label="Exporting" color={colors.onHeader} />}
      {!isExporting && post.requiresConfirm && (
        <HeaderIconButton
          icon={DownloadIcon}
          label="Export confirmations"
          onPress={() => exportConfirmations(`/broadcasts/${id}/confirmations/export`, post.title)}
        />
      )}
      <HeaderIconButton
        icon={EllipsisIcon}
        label="Broadcast options"
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" && (
        <ActionSheet
          title={post.title}
          actions={[
            {
              icon: FileTextIcon,
              title: "Read the post",
              onPress: () => navigation.navigate("PostDetail", { postId: post.id }),
            },
            {
              icon: PencilIcon,
              title: "Edit broadcast",
              onPress: () => navigation.navigate("EditPost", { postId: post.id }),
            },
            {
              icon: TrashIcon,
              title: "Delete broadcast",
              isDestructive: true,
              onPress: () => setOpenSheet("delete"),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === "delete" && <DeletePostSheet post={post} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xl },
});
