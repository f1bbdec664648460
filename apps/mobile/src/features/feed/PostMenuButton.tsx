import { useNavigation } from "@react-navigation/native";
import CopyIcon from "lucide-react-native/icons/copy";
import DownloadIcon from "lucide-react-native/icons/download";
import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import PencilIcon from "lucide-react-native/icons/pencil";
import TrashIcon from "lucide-react-native/icons/trash";
import { useState } from "react";
import { ActivityIndicator } from "react-native-paper";
import { useSelector } from "react-redux";

import type { PostResponse } from "../../api/schema";
import { ActionSheet } from "../../components/ActionSheet";
import { copyText } from "../../components/copyText";
import { HeaderIconButton } from "../../components/HeaderIconButton";
import { useTheme } from "../../theme/useTheme";
import { selectCurrentUserId } from "../auth/authSlice";
import { useIsHqAdmin } from "../auth/useIsHqAdmin";
import { useConfirmationExport } from "../confirmations/useConfirmationExport";
import { DeletePostSheet } from "../posts/DeletePostSheet";

export function PostMenuButton({ post }: { post: PostResponse }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isAuthor = useSelector(selectCurrentUserId) === post.authorId;
  const isHqAdmin = useIsHqAdmin();
  const canEdit = post.broadcastId ? isHqAdmin : isAuthor;
  const canDelete = post.broadcastId ? isHqAdmin : isAuthor || post.canManage;
  const [openSheet, setOpenSheet] = useState<"menu" | "delete" | null>(null);
  const { exportConfirmations, isExporting } = useConfirmationExport();
  const closeSheet = () => setOpenSheet(null);

  if (post.deleted) return null;
  if (isExporting) return <ActivityIndicator aria-label="Exporting" color={colors.onHeader} />;

  return (
    <>
      <HeaderIconButton
        icon={EllipsisIcon}
        label="Post options"
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" && (
        <ActionSheet
          actions={[
            {
              icon: CopyIcon,
              title: "Copy text",
              onPress: () => copyText(`${post.title}\n\n${post.body}`),
            },
            post.canManage &&
              post.requiresConfirm && {
                icon: DownloadIcon,
                title: "Export confirmations",
                subtitle: "A CSV file for a spreadsheet",
                onPress: () =>
                  exportConfirmations(`/posts/${post.id}/confirmations/export`, post.title),
              },
            canEdit && {
              icon: PencilIcon,
              title: "Edit post",
              onPress: () => navigation.navigate("EditPost", { postId: post.id }),
            },
            canDelete && {
              icon: TrashIcon,
              title: "Delete post",
              isDestructive: true,
              onPress: () => setOpenSheet("delete"),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === "delete" && <DeletePostSheet post={post} onClose={closeSheet} />}
    </>
  );
}
