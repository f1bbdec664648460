import { StyleSheet, View } from "react-native";

import type { PostResponse } from "../../api/schema";
import { Text } from "../../components/Text";
import { formatDayAndTime } from "../../lib/dates";
import { capitalizeText } from "../../lib/text";
import { useRerenderOnDateChange } from "../../lib/useRerenderOnDateChange";
import { spacing } from "../../theme/tokens";
import { UserAvatarButton } from "../users/UserAvatarButton";
import { UserName } from "../users/UserName";
import { describeBroadcastScope } from "./broadcastTarget";

interface PostBylineProps {
  /** A queued post has only an author and a time. */
  post: Pick<PostResponse, "author" | "createdAt"> & Partial<PostResponse>;
}

export function PostByline({ post }: PostBylineProps) {
  useRerenderOnDateChange();
  const time = formatDayAndTime(post.createdAt);
  return (
    <View style={styles.row}>
      <UserAvatarButton user={post.author} />
      <View style={styles.texts}>
        <UserName user={post.author} />
        <Text variant="caption" color="onSurfaceMuted">
          {post.broadcastId ? `${describeBroadcastScope(post)} · ${time}` : capitalizeText(time)}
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
