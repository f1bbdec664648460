import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { PostResponse } from "../../api/schema";
import { HighlightedText } from "../../components/HighlightedText";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { getMatchExcerpt } from "../../lib/textMatches";
import { spacing } from "../../theme/tokens";

interface PostPreviewProps extends PropsWithChildren {
  post: PostResponse;
  header: ReactNode;
  searchText?: string;
  style: StyleProp<ViewStyle>;
}

/**
 * The title and first lines of a post, which a press anywhere opens. For a screen reader the title
 * is the link, which keeps the controls in `header` and `children` reachable.
 */
export function PostPreview({ post, header, searchText, style, children }: PostPreviewProps) {
  const navigation = useNavigation();
  const body = searchText ? getMatchExcerpt(post.body, searchText) : post.body;
  const openPost = () => navigation.navigate("PostDetail", { postId: post.id });

  return (
    <Touchable accessible={false} role="article" onPress={openPost} style={[styles.preview, style]}>
      {header}
      <View style={styles.texts}>
        <Text role="link" variant="title" numberOfLines={3} suppressHighlighting onPress={openPost}>
          <HighlightedText text={post.title} searchText={searchText} />
        </Text>
        <Text color="onSurfaceVariant" numberOfLines={2}>
          <HighlightedText text={body} searchText={searchText} />
        </Text>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
  texts: { gap: spacing.xs },
});
