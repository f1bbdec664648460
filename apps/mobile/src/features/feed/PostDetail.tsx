import TrashIcon from "lucide-react-native/icons/trash";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import type { PostResponse } from "../../api/schema";
import { EmptyView } from "../../components/EmptyView";
import { ScrollContent } from "../../components/ScrollContent";
import { selectCurrentUserId } from "../auth/authSlice";
import { ConfirmationSection } from "../confirmations/ConfirmationSection";
import { ConfirmBar } from "../confirmations/ConfirmBar";
import { useLocallyConfirmedPost } from "../posts/localConfirmations";
import { PostContent } from "./PostContent";

export function PostDetail(props: { post: PostResponse }) {
  const post = useLocallyConfirmedPost(props.post);
  const isAuthor = useSelector(selectCurrentUserId) === post.authorId;

  if (post.deleted)
    return <EmptyView icon={TrashIcon} tone="slate" title="This post was removed" />;

  return (
    <>
      <ScrollContent contentContainerStyle={styles.content}>
        <PostContent post={post} />
        {post.progress && <ConfirmationSection post={post} />}
      </ScrollContent>
      {post.requiresConfirm && !isAuthor && <ConfirmBar post={post} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0 },
});
