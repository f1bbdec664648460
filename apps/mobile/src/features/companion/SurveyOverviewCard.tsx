import CalendarIcon from "lucide-react-native/icons/calendar";
import { PixelRatio, StyleSheet, View } from "react-native";

import type { SurveyCategory, SurveySummary } from "../../api/schema";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Text } from "../../components/Text";
import { radius, spacing } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { formatScore } from "./formatScore";

const MIN_HIGHLIGHT_WIDTH = 90;

/** The survey period, with the highest and lowest category unless all scores are equal. */
export function SurveyOverviewCard({ summary }: { summary: SurveySummary }) {
  const highest = summary.categories.reduce((max, next) => (next.score > max.score ? next : max));
  const lowest = summary.categories.reduce((min, next) => (next.score < min.score ? next : min));

  return (
    <Card>
      <View style={styles.content}>
        <View style={styles.period}>
          <IconTile icon={CalendarIcon} tone="primary" size={44} />
          <View accessible style={styles.periodTexts}>
            <Text variant="bodySmall" color="onSurfaceMuted">
              Survey period
            </Text>
            <Text variant="title">{summary.period}</Text>
          </View>
        </View>
        {highest.score > lowest.score && (
          <View style={styles.highlights}>
            <ScoreHighlight label="Highest" category={highest} color="primary" />
            <ScoreHighlight label="Lowest" category={lowest} color="warning" />
          </View>
        )}
      </View>
    </Card>
  );
}

interface ScoreHighlightProps {
  label: string;
  category: SurveyCategory;
  color: "primary" | "warning";
}

function ScoreHighlight({ label, category, color }: ScoreHighlightProps) {
  const backgroundColor = useTheme().tones[color].background;
  const flexBasis = MIN_HIGHLIGHT_WIDTH * PixelRatio.getFontScale();
  return (
    <View accessible role="summary" style={[styles.highlight, { backgroundColor, flexBasis }]}>
      <Text variant="caption" color={color}>
        {label}
      </Text>
      <Text variant="display" color={color}>
        {formatScore(category.score)}
      </Text>
      <Text variant="label" color={color} numberOfLines={3}>
        {category.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md + 2, padding: spacing.lg },
  period: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  periodTexts: { flex: 1 },
  highlights: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  highlight: { flexGrow: 1, flexShrink: 1, padding: spacing.md, borderRadius: radius.control },
});
