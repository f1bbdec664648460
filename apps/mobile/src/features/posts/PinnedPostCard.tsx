import { memo } from "react";
import { View } from "react-native";

import type { PostResponse } from "../../api/schema";
import { SplitRow } from "../../components/SplitRow";
import { Text } from "../../components/Text";
import { formatTimestamp } from "../../lib/dates";
import { useRerenderOnDateChange } from "../../lib/useRerenderOnDateChange";
import { createStyles } from "../../theme/createStyles";
import { radius, spacing } from "../../theme/tokens";
import { UserAvatarButton } from "../users/UserAvatarButton";
import { ConfirmRequestLine } from "./ConfirmRequestLine";
import { PostPreview } from "./PostPreview";
import { PREVIEW_TAG_COUNT, TagLabels } from "./TagLabels";

interface PinnedPostCardProps {
  post: PostResponse;
  /** Follows the author's name. Defaults to the time of the post. */
  detail?: string;
}

export const PinnedPostCard = memo(function PinnedPostCard({
  post,
  detail = formatTimestamp(post.createdAt),
}: PinnedPostCardProps) {
  useRerenderOnDateChange();
  const styles = useStyles();

  return (
    <PostPreview post={post} header={<ConfirmRequestLine post={post} />} style={styles.card}>
      <SplitRow>
        <View style={styles.author}>
          <UserAvatarButton user={post.author} size={22} />
          <Text
            variant="caption"
            color="onSurfaceVariant"
            numberOfLines={2}
            style={styles.authorText}
          >
            {post.author.displayName} · {detail}
          </Text>
        </View>
        <TagLabels post={post} maxCount={PREVIEW_TAG_COUNT} />
      </SplitRow>
    </PostPreview>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    padding: spacing.md + 2,
    borderWidth: 1,
    borderColor: colors.warningOutline,
    borderRadius: radius.card,
    backgroundColor: colors.warningContainer,
  },
  author: { flexDirection: "row", alignItems: "center", flexShrink: 1, gap: spacing.xs + 2 },
  authorText: { flexShrink: 1 },
}));
