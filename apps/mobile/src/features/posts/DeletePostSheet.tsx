import { useNavigation } from "@react-navigation/native";
import TrashIcon from "lucide-react-native/icons/trash";

import type { PostResponse } from "../../api/schema";
import { MutationPrompt } from "../../components/MutationPrompt";
import { showToast } from "../../components/toast";
import { useDeletePostMutation } from "./postsApi";

const POST_TEXTS = {
  title: "Delete this post?",
  message:
    "Its text, files, comments and confirmations will be gone for everyone. This can't be undone.",
  successMessage: "Post deleted",
};
const BROADCAST_TEXTS = {
  title: "Delete this broadcast?",
  message:
    "It will be gone from every store that received it, with its files, comments and confirmations. This can't be undone.",
  successMessage: "Broadcast deleted",
};

/** Deletes `post` after a prompt, then closes the screen that showed it. */
export function DeletePostSheet({ post, onClose }: { post: PostResponse; onClose: () => void }) {
  const navigation = useNavigation();
  const [deletePost] = useDeletePostMutation();
  const { title, message, successMessage } = post.broadcastId ? BROADCAST_TEXTS : POST_TEXTS;

  function closeScreen(): void {
    showToast("success", successMessage);
    navigation.goBack();
  }
  return (
    <MutationPrompt
      icon={TrashIcon}
      tone="error"
      title={title}
      message={message}
      acceptLabel="Delete for everyone"
      sendMutation={() => deletePost(post)}
      onSuccess={closeScreen}
      onClose={onClose}
    />
  );
}
