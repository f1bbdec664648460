import { StyleSheet, View } from "react-native";

import type { ConfirmationProgress } from "../../api/schema";
import { ProgressBar } from "../../components/ProgressBar";
import { Text } from "../../components/Text";
import { spacing } from "../../theme/tokens";
import { describeProgress, getConfirmedPercent } from "./confirmationRules";

export function ProgressLine({ progress }: { progress: ConfirmationProgress }) {
  return (
    <View style={styles.line}>
      <View style={styles.bar}>
        <ProgressBar percent={getConfirmedPercent(progress)} />
      </View>
      <Text variant="caption" color="onSurfaceVariant">
        {describeProgress(progress)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  bar: { flexGrow: 1, flexBasis: 64 },
});
