import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { createStyles } from "../theme/createStyles";
import { type ColorName, radius, spacing } from "../theme/tokens";
import { useHasLargeText } from "../theme/useHasLargeText";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string; icon?: LucideIcon; selectedColor?: ColorName }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const flexDirection = useHasLargeText() ? "column" : "row";

  return (
    <View role="tablist" style={[styles.track, { flexDirection }]}>
      {segments.map(({ value, label, icon, selectedColor = "onSurface" }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? selectedColor : "onSurfaceMuted";
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            hitSlop={spacing.xs}
            style={[
              styles.segment,
              flexDirection === "row" && styles.rowSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            {icon && <Icon icon={icon} size={16} color={color} />}
            <Text weight="semibold" color={color} align="center" style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, dark }) => ({
  track: {
    padding: 3,
    borderRadius: radius.control,
    backgroundColor: dark ? colors.background : colors.surfaceVariant,
  },
  segment: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs + 2,
    minHeight: 36,
    paddingVertical: spacing.xs,
    borderRadius: radius.avatar,
  },
  rowSegment: { flex: 1 },
  selectedSegment: {
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: dark ? colors.outline : colors.surface,
  },
  label: { flexShrink: 1, fontSize: 14 },
}));
