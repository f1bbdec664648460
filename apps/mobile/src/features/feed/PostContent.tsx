import { StyleSheet, View } from "react-native";

import type { PostResponse } from "../../api/schema";
import { Text } from "../../components/Text";
import { spacing } from "../../theme/tokens";
import { AttachmentList } from "../attachments/AttachmentList";
import { MentionText } from "../mentions/MentionText";
import { needsConfirmation } from "../posts/confirmationRules";
import { ConfirmRequestLine } from "../posts/ConfirmRequestLine";
import { PostByline } from "../posts/PostByline";
import { TagLabels } from "../posts/TagLabels";

export function PostContent({ post }: { post: PostResponse }) {
  return (
    <View style={styles.content}>
      {needsConfirmation(post) && <ConfirmRequestLine post={post} />}
      <Text selectable role="heading" variant="headline">
        {post.title}
      </Text>
      <PostByline post={post} />
      <Text selectable variant="bodyLarge" color="onSurfaceVariant">
        <MentionText text={post.body} mentions={post.mentions} />
      </Text>
      <AttachmentList files={post.attachments} />
      <TagLabels post={post} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
