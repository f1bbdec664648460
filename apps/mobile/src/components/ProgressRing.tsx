import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useTheme } from "../theme/useTheme";
import { Text } from "./Text";

const SIZE = 84;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };

interface ProgressRingProps {
  percent: number;
  label: string;
}

export function ProgressRing({ percent, label }: ProgressRingProps) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={styles.circles}>
        <Circle {...CIRCLE} stroke={colors.surfaceVariant} />
        {percent > 0 && (
          <Circle
            {...CIRCLE}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <Text variant="headline" maxFontSizeMultiplier={1} style={styles.percent}>
        {percent}%
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  circles: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  percent: { fontSize: 20 },
});
