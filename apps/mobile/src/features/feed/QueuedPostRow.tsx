import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { View } from "react-native";

import { Label } from "../../components/Label";
import { SplitRow } from "../../components/SplitRow";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { isSameText } from "../../lib/text";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { useGetCurrentUserQuery } from "../auth/authApi";
import { PostByline } from "../posts/PostByline";
import { QueuedFiles } from "../sendQueue/QueuedFiles";
import type { QueueItem } from "../sendQueue/queueItem";
import { QueueStatusText } from "../sendQueue/QueueStatusText";
import { useListTagsQuery } from "../tags/tagsApi";

/** The user's own post until the server has it. A press opens the Outbox. */
export const QueuedPostRow = memo(function QueuedPostRow({ item }: { item: QueueItem<"post"> }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { data: author } = useGetCurrentUserQuery();
  const { data: tags } = useListTagsQuery({ groupId: item.targetId });
  const { title, tagNames = [] } = item.payload;
  const openOutbox = () => navigation.navigate("Outbox");

  return (
    <Touchable accessible={false} role="article" onPress={openOutbox} style={styles.row}>
      {author && <PostByline post={{ author, createdAt: item.createdAt }} />}
      <View style={styles.texts}>
        <Text role="button" variant="title" suppressHighlighting onPress={openOutbox}>
          {title}
        </Text>
        <Text color="onSurfaceVariant" numberOfLines={2}>
          {item.text}
        </Text>
      </View>
      <QueuedFiles item={item} />
      <SplitRow>
        <View style={styles.tags}>
          {tagNames.map((name) => (
            <Label
              key={name}
              text={name}
              tone={tags?.find((tag) => isSameText(tag.name, name))?.color ?? "neutral"}
            />
          ))}
        </View>
        <QueueStatusText item={item} offlineText="Will post when you're back online" />
      </SplitRow>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { gap: spacing.sm, padding: spacing.lg, borderBottomWidth: 1, borderColor: colors.outline },
  texts: { gap: spacing.xs },
  tags: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: spacing.xs + 2 },
}));
