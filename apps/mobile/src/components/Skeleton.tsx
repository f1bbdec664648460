import { type DimensionValue, View } from "react-native";

import { createStyles } from "../theme/createStyles";
import { radius, spacing } from "../theme/tokens";

const ROW_OPACITIES = [1, 0.9, 0.75, 0.6, 0.45, 0.3];

export function SkeletonLine({ width }: { width: DimensionValue }) {
  const styles = useStyles();
  return <View style={[styles.line, { width }]} />;
}

/** Stands in for a list during its first load. */
export function SkeletonRows({ maxRowCount }: { maxRowCount?: number }) {
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.rows}>
      {ROW_OPACITIES.slice(0, maxRowCount).map((opacity) => (
        <View key={opacity} style={[styles.row, { opacity }]}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <SkeletonLine width="40%" />
            <SkeletonLine width="95%" />
            <SkeletonLine width="70%" />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  line: { height: 8, borderRadius: radius.pill, backgroundColor: colors.outline },
  tile: { width: 40, height: 40, borderRadius: radius.avatar, backgroundColor: colors.outline },
  rows: { flexShrink: 1, overflow: "hidden" },
  row: { flexDirection: "row", gap: spacing.md, padding: spacing.lg },
  lines: { flex: 1, gap: spacing.md, paddingTop: spacing.xxs },
}));
