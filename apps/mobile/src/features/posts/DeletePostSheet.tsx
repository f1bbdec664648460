import { useNavigation } from "@react-navigation/native";
import TrashIcon from "lucide-react-native/icons/trash";

import type { PostResponse } from "../../api/schema";
import { MutationPrompt } from "../../components/MutationPrompt";
import { showToast } from "../../components/toast";
import { useDeletePostMutation } from "./postsApi";

/** Deletes `post` after a prompt, then closes the screen that showed it. */
export function DeletePostSheet({ post, onClose }: { post: PostResponse; onClose: () => void }) {
  const navigation = useNavigation();
  const [deletePost] = useDeletePostMutation();

  function closeScreen(): void {
    showToast("success", post.broadcastId ? "Deleted from every store" : "Post deleted");
    navigation.goBack();
  }
  return (
    <MutationPrompt
      icon={TrashIcon}
      tone="error"
      title={post.broadcastId ? "Delete this from every store?" : "Delete this post?"}
      message="Its text, files, comments and confirmations will be gone for everyone. This can't be undone."
      acceptLabel="Delete for everyone"
      sendMutation={() => deletePost(post)}
      onSuccess={closeScreen}
      onClose={onClose}
    />
  );
}
