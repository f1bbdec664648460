import CircleCheckIcon from "lucide-react-native/icons/circle-check";
import type { PropsWithChildren } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import type { ConfirmationProgress } from "../../api/schema";
import { Card } from "../../components/Card";
import { IconText } from "../../components/IconText";
import { ProgressRing } from "../../components/ProgressRing";
import { Text } from "../../components/Text";
import { spacing } from "../../theme/tokens";
import { describeProgress, getConfirmedPercent } from "../posts/confirmationRules";
import { DueTime } from "../posts/DueTime";

const MIN_TEXT_WIDTH = 112;

interface ProgressCardProps extends PropsWithChildren {
  progress: ConfirmationProgress;
  dueAt: string | null;
}

/** The ring with its counts. `children` are further lines beside it. */
export function ProgressCard({ progress, dueAt, children }: ProgressCardProps) {
  const percent = getConfirmedPercent(progress);
  const isComplete = percent === 100;

  return (
    <Card>
      <View style={styles.content}>
        <ProgressRing percent={percent} label="Confirmation rate" />
        <View style={[styles.lines, { flexBasis: MIN_TEXT_WIDTH * PixelRatio.getFontScale() }]}>
          <Text variant="title">{describeProgress(progress)}</Text>
          {isComplete && (
            <IconText icon={CircleCheckIcon} text="This reached everyone" color="primary" />
          )}
          {!isComplete && dueAt && <DueTime dueAt={dueAt} />}
          {children}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.lg,
    padding: spacing.lg,
  },
  lines: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
});
