import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import type { PostResponse } from "../../api/schema";
import { Label } from "../../components/Label";
import { Touchable } from "../../components/Touchable";
import { formatCount } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import { useJoinedGroup } from "../groups/useJoinedGroup";

// Extends a label to the minimum touch height without overlapping its neighbours in the row.
const HIT_SLOP = { top: 11, bottom: 11, left: 3, right: 3 };

export const PREVIEW_TAG_COUNT = 2;

interface TagLabelsProps {
  post: PostResponse;
  /** Further tags are shown as "+N". Defaults to all tags. */
  maxCount?: number;
}

export function TagLabels({ post, maxCount = post.tags.length }: TagLabelsProps) {
  const navigation = useNavigation();
  const group = useJoinedGroup(post.groupId);
  const hiddenCount = post.tags.length - maxCount;

  if (post.tags.length === 0) return null;
  return (
    <View style={styles.tags}>
      {post.tags.slice(0, maxCount).map((tag) => (
        <Touchable
          key={tag.id}
          aria-label={`Posts tagged ${tag.name}`}
          // HQ reads the copies of a broadcast without access to their stores' feeds.
          disabled={!group}
          hitSlop={HIT_SLOP}
          onPress={() => navigation.navigate("TagFeed", { groupId: post.groupId, tagId: tag.id })}
          style={styles.tag}
        >
          <Label text={tag.name} tone={tag.color} />
        </Touchable>
      ))}
      {hiddenCount > 0 && (
        <View accessible role="img" aria-label={formatCount(hiddenCount, "more tag")}>
          <Label text={`+${hiddenCount}`} tone="slate" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: spacing.xs + 2 },
  tag: { maxWidth: "100%" },
});
