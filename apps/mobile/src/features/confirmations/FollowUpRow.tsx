import { memo } from "react";

import type { PostResponse } from "../../api/schema";
import { Label } from "../../components/Label";
import { SplitRow } from "../../components/SplitRow";
import { Text } from "../../components/Text";
import { formatTimestamp } from "../../lib/dates";
import { formatPersonCount } from "../../lib/text";
import { useRerenderOnDateChange } from "../../lib/useRerenderOnDateChange";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { countPendingMembers } from "../posts/confirmationRules";
import { DueTime } from "../posts/DueTime";
import { PostPreview } from "../posts/PostPreview";
import { ProgressLine } from "../posts/ProgressLine";

export const FollowUpRow = memo(function FollowUpRow({ post }: { post: PostResponse }) {
  useRerenderOnDateChange();
  const styles = useStyles();
  const pendingText = `Waiting on ${formatPersonCount(countPendingMembers(post))}`;

  return (
    <PostPreview
      post={post}
      style={styles.row}
      header={
        <SplitRow>
          <Label text={pendingText} tone="slate" />
          {post.confirmDueAt && <DueTime dueAt={post.confirmDueAt} />}
        </SplitRow>
      }
    >
      <Text variant="caption" color="onSurfaceMuted" numberOfLines={2}>
        {post.groupName} · {post.author.displayName} · {formatTimestamp(post.createdAt)}
      </Text>
      {post.progress && <ProgressLine progress={post.progress} />}
    </PostPreview>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { padding: spacing.lg, borderBottomWidth: 1, borderColor: colors.outline },
}));
