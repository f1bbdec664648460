import type { PropsWithChildren } from "react";
import { type ScrollViewProps, StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import type { PostResponse } from "../../api/schema";
import { ScrollContent } from "../../components/ScrollContent";
import { useAppDispatch } from "../../device/appServices";
import { spacing } from "../../theme/tokens";
import { MentionPicker } from "../mentions/MentionPicker";
import { useComposerDraft } from "../mentions/useComposerDraft";
import { usePostMembers } from "../posts/usePostMembers";
import { CommentComposer } from "./CommentComposer";
import { CommentList } from "./CommentList";
import { queueComment } from "./commentSender";
import { useThreadScrolling } from "./useThreadScrolling";

export interface CommentThreadProps {
  post: PostResponse;
  targetCommentId?: string;
  onScroll: ScrollViewProps["onScroll"];
}

/** Scrolls `children`, which show `post`, together with its comments and the composer. */
export function CommentThread({
  post,
  targetCommentId,
  onScroll,
  children,
}: PropsWithChildren<CommentThreadProps>) {
  const dispatch = useAppDispatch();
  const members = usePostMembers(post);
  const controller = useComposerDraft(post.id);
  const { scrollViewProps, contentRef, targetRowRef } = useThreadScrolling(controller.inputRef);

  return (
    <ScrollContent
      {...scrollViewProps}
      onScroll={onScroll}
      // `useThreadScrolling` keeps the composer above the keyboard instead.
      enabled={false}
      contentContainerStyle={styles.content}
    >
      <View ref={contentRef} collapsable={false}>
        <View style={styles.post}>
          {children}
          <Divider bold />
        </View>
        <CommentList post={post} targetCommentId={targetCommentId} targetRowRef={targetRowRef} />
        <MentionPicker controller={controller} candidates={members} />
        <CommentComposer controller={controller} onSend={() => dispatch(queueComment(post))} />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0 },
  post: { gap: spacing.lg },
});
