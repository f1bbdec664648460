import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import MessageSquareIcon from "lucide-react-native/icons/message-square";
import PinIcon from "lucide-react-native/icons/pin";
import TrashIcon from "lucide-react-native/icons/trash";
import { memo } from "react";
import { View } from "react-native";

import type { PostResponse } from "../../api/schema";
import { IconText } from "../../components/IconText";
import { SplitRow } from "../../components/SplitRow";
import { formatCount, formatNumber } from "../../lib/text";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { DocumentCount } from "../attachments/DocumentCount";
import { ImageGrid } from "../attachments/ImageGrid";
import { needsConfirmation } from "./confirmationRules";
import { useLocallyConfirmedPost } from "./localConfirmations";
import { MatchingFileNames } from "./MatchingFileNames";
import { PostByline } from "./PostByline";
import { PostPreview } from "./PostPreview";
import { ProgressLine } from "./ProgressLine";
import { PREVIEW_TAG_COUNT, TagLabels } from "./TagLabels";

interface PostRowProps {
  post: PostResponse;
  /** The words to highlight. */
  searchText?: string;
}

export const PostRow = memo(function PostRow({ searchText, ...props }: PostRowProps) {
  const styles = useStyles();
  const post = useLocallyConfirmedPost(props.post);

  if (post.deleted) {
    return (
      <View style={styles.row}>
        <IconText icon={TrashIcon} text="This post was removed" />
      </View>
    );
  }

  return (
    <PostPreview
      post={post}
      header={<PostByline post={post} />}
      searchText={searchText}
      style={styles.row}
    >
      {!!searchText && <MatchingFileNames post={post} searchText={searchText} />}
      <ImageGrid files={post.attachments} />
      <SplitRow>
        <TagLabels post={post} maxCount={PREVIEW_TAG_COUNT} />
        <View style={styles.marks}>
          <DocumentCount files={post.attachments} />
          {post.commentCount > 0 && (
            <View accessible role="img" aria-label={formatCount(post.commentCount, "comment")}>
              <IconText icon={MessageSquareIcon} text={formatNumber(post.commentCount)} />
            </View>
          )}
          {needsConfirmation(post) && (
            <IconText icon={PinIcon} text="Please confirm" color="warning" />
          )}
          {post.confirmedAt && !post.progress && (
            <IconText icon={CircleCheckIcon} text="Confirmed" color="primary" />
          )}
        </View>
      </SplitRow>
      {post.progress && <ProgressLine progress={post.progress} />}
    </PostPreview>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { padding: spacing.lg, borderBottomWidth: 1, borderColor: colors.outline },
  marks: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    columnGap: spacing.md,
    marginLeft: "auto",
  },
}));
