import TrashIcon from "lucide-react-native/icons/trash";

import type { PostResponse } from "../../api/schema";
import { MutationPrompt } from "../../components/MutationPrompt";
import { useDeletePostMutation } from "./postsApi";

export function DeletePostSheet({ post, onClose }: { post: PostResponse; onClose: () => void }) {
  const [deletePost] = useDeletePostMutation();
  return (
    <MutationPrompt
      icon={TrashIcon}
      tone="error"
      title={post.broadcastId ? "Delete this from every store?" : "Delete this post?"}
      message="Its text, files, comments and confirmations will be gone for everyone. This can't be undone."
      acceptLabel="Delete for everyone"
      sendMutation={() => deletePost(post)}
      onClose={onClose}
    />
  );
}
