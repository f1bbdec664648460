import { memo, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { usePageItems } from "../../api/pagination";
import type { PostResponse } from "../../api/schema";
import { SectionFallback } from "../../components/SectionFallback";
import { ListSectionTitle } from "../../components/SectionTitle";
import { ShowMoreButton } from "../../components/ShowMoreButton";
import { formatCount } from "../../lib/text";
import { MIN_TOUCH_SIZE } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { useQueueItems } from "../sendQueue/useQueueItems";
import { CommentRow } from "./CommentRow";
import { useListCommentsInfiniteQuery } from "./commentsApi";
import { QueuedCommentRow } from "./QueuedCommentRow";

interface CommentListProps {
  post: PostResponse;
  /** The comment that a notice opened. Its row is tinted and receives `targetRowRef`. */
  targetCommentId?: string;
  targetRowRef: Ref<View>;
}

/** The latest comments, oldest first, followed by the user's queued ones. */
export const CommentList = memo(function CommentList({
  post,
  targetCommentId,
  targetRowRef,
}: CommentListProps) {
  const { colors } = useTheme();
  const query = useListCommentsInfiniteQuery({ postId: post.id });
  const comments = [...(usePageItems(query) ?? [])].reverse();
  const queuedItems = useQueueItems("comment", post.id).filter(
    (item) => !comments.some((comment) => comment.clientId === item.id),
  );
  const isListMissing = !query.currentData && post.commentCount > 0;
  const targetRowProps = { ref: targetRowRef, style: { backgroundColor: colors.surfaceVariant } };

  return (
    <View>
      <ListSectionTitle
        title={post.commentCount > 0 ? formatCount(post.commentCount, "comment") : "Comments"}
      />
      {isListMissing && <SectionFallback query={query} contentName="comments" />}
      {query.isFetchingNextPage && (
        <ActivityIndicator aria-label="Loading comments" style={styles.spinner} />
      )}
      {!query.isFetchingNextPage && query.hasNextPage && (
        <ShowMoreButton label="Show earlier comments" onPress={() => query.fetchNextPage()} />
      )}
      <View role="list" aria-label="Comments">
        {comments.map((comment) => (
          <View
            key={comment.id}
            role="listitem"
            {...(comment.id === targetCommentId && targetRowProps)}
          >
            <CommentRow comment={comment} canManage={post.canManage} />
          </View>
        ))}
        {queuedItems.map((item) => (
          <View key={item.id} role="listitem">
            <QueuedCommentRow item={item} />
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  spinner: { minHeight: MIN_TOUCH_SIZE },
});
