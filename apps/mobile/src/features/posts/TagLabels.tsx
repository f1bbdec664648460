import { StyleSheet, View } from "react-native";

import type { PostResponse } from "../../api/schema";
import { Label } from "../../components/Label";
import { spacing } from "../../theme/tokens";

export function TagLabels({ post }: { post: PostResponse }) {
  if (post.tags.length === 0) return null;
  return (
    <View style={styles.tags}>
      {post.tags.map((tag) => (
        <Label key={tag.id} text={tag.name} tone={tag.color} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, gap: spacing.xs + 2 },
});
