import PaperclipIcon from "lucide-react-native/icons/paperclip";
import { StyleSheet, View } from "react-native";

import type { PostResponse } from "../../api/schema";
import { HighlightedText } from "../../components/HighlightedText";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { getMatchExcerpt, splitByMatches } from "../../lib/textMatches";
import { spacing } from "../../theme/tokens";

interface MatchingFileNamesProps {
  post: PostResponse;
  searchText: string;
}

export function MatchingFileNames({ post, searchText }: MatchingFileNamesProps) {
  return post.attachments
    .filter(({ fileName }) => splitByMatches(fileName, searchText).some(({ isMatch }) => isMatch))
    .map(({ id, fileName }) => (
      <View key={id} style={styles.row}>
        <Icon icon={PaperclipIcon} size={16} />
        <Text weight="medium" color="onSurfaceVariant" numberOfLines={2} style={styles.name}>
          <HighlightedText text={getMatchExcerpt(fileName, searchText)} searchText={searchText} />
        </Text>
      </View>
    ));
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  name: { flex: 1 },
});
