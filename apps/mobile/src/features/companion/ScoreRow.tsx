import { StyleSheet, View } from "react-native";

import type { SurveyCategory } from "../../api/schema";
import { ProgressBar } from "../../components/ProgressBar";
import { Text } from "../../components/Text";
import { spacing } from "../../theme/tokens";
import { formatScore } from "./formatScore";

export function ScoreRow({ category }: { category: SurveyCategory }) {
  const scoreText = formatScore(category.score);

  return (
    <View accessible aria-label={`${category.name}, ${scoreText} out of 100`} style={styles.row}>
      <View style={styles.texts}>
        <Text weight="semibold" style={styles.name}>
          {category.name}
        </Text>
        <Text weight="semibold">{scoreText}</Text>
      </View>
      <ProgressBar percent={category.score} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  texts: { flexDirection: "row", gap: spacing.md },
  name: { flex: 1 },
});
