import { View } from "react-native";

import { createStyles } from "../theme/createStyles";
import { type ColorName, radius } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

interface ProgressBarProps {
  percent: number;
  color?: ColorName;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({ percent, color = "primary" }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.surfaceVariant },
}));
