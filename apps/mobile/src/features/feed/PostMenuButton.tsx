import { useNavigation } from "@react-navigation/native";
import CopyIcon from "lucide-react-native/icons/copy";
import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import PencilIcon from "lucide-react-native/icons/pencil";
import ShareIcon from "lucide-react-native/icons/share";
import TrashIcon from "lucide-react-native/icons/trash";
import { useState } from "react";
import { ActivityIndicator } from "react-native-paper";
import { useSelector } from "react-redux";

import type { PostResponse } from "../../api/schema";
import { ActionSheet } from "../../components/ActionSheet";
import { copyText } from "../../components/copyText";
import { HeaderIconButton } from "../../components/HeaderIconButton";
import { PromptSheet } from "../../components/PromptSheet";
import { useTheme } from "../../theme/useTheme";
import { selectCurrentUserId } from "../auth/authSlice";
import { useConfirmationExport } from "../confirmations/useConfirmationExport";
import { useDeletePostMutation } from "../posts/postsApi";

export function PostMenuButton({ post }: { post: PostResponse }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isAuthor = useSelector(selectCurrentUserId) === post.authorId;
  const [openSheet, setOpenSheet] = useState<"menu" | "delete" | null>(null);
  const [deletePost, { isLoading: isDeleting }] = useDeletePostMutation();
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
                icon: ShareIcon,
                title: "Export confirmations",
                subtitle: "A CSV file for a spreadsheet",
                onPress: () =>
                  exportConfirmations(`/posts/${post.id}/confirmations/export`, post.title),
              },
            isAuthor && {
              icon: PencilIcon,
              title: "Edit post",
              onPress: () => navigation.navigate("EditPost", { postId: post.id }),
            },
            (isAuthor || post.canManage) && {
              icon: TrashIcon,
              title: "Delete post",
              isDestructive: true,
              onPress: () => setOpenSheet("delete"),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === "delete" && (
        <PromptSheet
          icon={TrashIcon}
          tone="error"
          title="Delete this post?"
          message="Its text, files, comments and confirmations will be gone for everyone. This can't be undone."
          acceptLabel="Delete for everyone"
          isLoading={isDeleting}
          onAccept={() => deletePost(post).then(closeSheet)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
