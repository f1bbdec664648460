import { useNavigation } from "@react-navigation/native";
import CopyIcon from "lucide-react-native/icons/copy";
import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import PencilIcon from "lucide-react-native/icons/pencil";
import TrashIcon from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useSelector } from "react-redux";

import type { PostResponse } from "../../api/schema";
import { ActionSheet } from "../../components/ActionSheet";
import { copyText } from "../../components/copyText";
import { HeaderIconButton } from "../../components/HeaderIconButton";
import { PromptSheet } from "../../components/PromptSheet";
import { selectCurrentUserId } from "../auth/authSlice";
import { useDeletePostMutation } from "../posts/postsApi";

export function PostMenuButton({ post }: { post: PostResponse }) {
  const navigation = useNavigation();
  const isAuthor = useSelector(selectCurrentUserId) === post.authorId;
  const [openSheet, setOpenSheet] = useState<"menu" | "delete" | null>(null);
  const [deletePost, { isLoading: isDeleting }] = useDeletePostMutation();
  const closeSheet = () => setOpenSheet(null);

  if (post.deleted) return null;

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
