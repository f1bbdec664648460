import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { createStyles } from "../theme/createStyles";
import { radius } from "../theme/tokens";
import { ListRow, type ListRowProps } from "./ListRow";

interface SwitchRowProps extends Omit<ListRowProps, "trailing" | "onPress"> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** A row that is one switch, for touch and for screen readers. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  // Reanimated applies the system setting to its animations, but not to CSS transitions.
  const transition = useReducedMotion() ? undefined : THUMB_TRANSITION;

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, transition, value && styles.checkedThumb]} />
        </View>
      }
    />
  );
}

const THUMB_TRANSITION = { transitionProperty: "marginLeft", transitionDuration: 120 } as const;

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: 50,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.onSurfaceMuted,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 26,
    height: 26,
    marginLeft: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  checkedThumb: { marginLeft: 20 },
}));
