import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSelector } from "react-redux";

import { BottomBar } from "../../components/BottomBar";
import { spacing } from "../../theme/tokens";
import { selectCurrentUserId } from "../auth/authSlice";
import { CommentThread, type CommentThreadProps } from "../comments/CommentThread";
import { ConfirmationSection } from "../confirmations/ConfirmationSection";
import { ConfirmBar } from "../confirmations/ConfirmBar";
import { RemindControls } from "../confirmations/RemindControls";
import { useMarkPostNoticesRead } from "../notices/useMarkPostNoticesRead";
import { countPendingMembers } from "../posts/confirmationRules";
import { useLocallyConfirmedPost } from "../posts/localConfirmations";
import { RemovedPostView } from "../posts/RemovedPostView";
import { PostContent } from "./PostContent";

export function PostDetail(props: CommentThreadProps) {
  const post = useLocallyConfirmedPost(props.post);
  const isAuthor = useSelector(selectCurrentUserId) === post.authorId;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  useMarkPostNoticesRead(post.id);

  if (post.deleted) return <RemovedPostView />;

  // The bottom bar holds one action. The user's own confirmation takes precedence over reminders.
  const hasConfirmBar = post.requiresConfirm && post.isRecipient && !isAuthor;
  const canRemind = post.canManage && countPendingMembers(post) > 0;
  const remindControls = <RemindControls postId={post.id} />;
  const remindBar = canRemind && <BottomBar>{remindControls}</BottomBar>;

  return (
    <>
      <CommentThread {...props} post={post}>
        <PostContent post={post} />
        {post.progress && <ConfirmationSection post={post} />}
        {canRemind && hasConfirmBar && <View style={styles.controls}>{remindControls}</View>}
      </CommentThread>
      {!isKeyboardVisible && (hasConfirmBar ? <ConfirmBar post={post} /> : remindBar)}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg },
});
