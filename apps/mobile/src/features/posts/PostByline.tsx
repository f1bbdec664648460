import { StyleSheet, View } from "react-native";

import type { PostResponse } from "../../api/schema";
import { Text } from "../../components/Text";
import { formatDayAndTime } from "../../lib/dates";
import { capitalizeText } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import { UserAvatarButton } from "../users/UserAvatarButton";
import { UserName } from "../users/UserName";

interface PostBylineProps {
  /** A queued post has only an author and a time. */
  post: Pick<PostResponse, "author" | "createdAt"> & Partial<PostResponse>;
}

export function PostByline({ post }: PostBylineProps) {
  return (
    <View style={styles.row}>
      <UserAvatarButton user={post.author} />
      <View style={styles.texts}>
        <UserName user={post.author} />
        <Text variant="caption" color="onSurfaceMuted">
          {capitalizeText(formatDayAndTime(post.createdAt))}
          {post.editedAt && " · edited"}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm + 2 },
  texts: { flex: 1 },
});
