import CopyIcon from "lucide-react-native/icons/copy";
import TrashIcon from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useSelector } from "react-redux";

import type { CommentResponse } from "../../api/schema";
import { ActionSheet } from "../../components/ActionSheet";
import { copyText } from "../../components/copyText";
import { MutationPrompt } from "../../components/MutationPrompt";
import { selectCurrentUserId } from "../auth/authSlice";
import { CommentLayout } from "./CommentLayout";
import { useDeleteCommentMutation } from "./commentsApi";

interface CommentRowProps {
  comment: CommentResponse;
  canManage: boolean;
}

export function CommentRow({ comment, canManage }: CommentRowProps) {
  const isAuthor = useSelector(selectCurrentUserId) === comment.author.id;
  const [openSheet, setOpenSheet] = useState<"menu" | "delete" | null>(null);
  const [deleteComment] = useDeleteCommentMutation();
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <CommentLayout comment={comment} onOpenMenu={() => setOpenSheet("menu")} />
      {openSheet === "menu" && (
        <ActionSheet
          quote={{ authorName: comment.author.displayName, text: comment.text }}
          actions={[
            { icon: CopyIcon, title: "Copy text", onPress: () => copyText(comment.text) },
            (isAuthor || canManage) && {
              icon: TrashIcon,
              title: "Delete comment",
              isDestructive: true,
              onPress: () => setOpenSheet("delete"),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === "delete" && (
        <MutationPrompt
          icon={TrashIcon}
          tone="error"
          title="Delete this comment?"
          message="It will be gone for everyone. This can't be undone."
          acceptLabel="Delete for everyone"
          sendMutation={() => deleteComment(comment)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
