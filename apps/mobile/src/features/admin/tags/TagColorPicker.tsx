import CheckIcon from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";

import type { TagColor } from "../../../api/schema";
import { Chip, ChipRow } from "../../../components/Chip";
import { Text } from "../../../components/Text";
import { capitalizeText } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";

const TAG_COLORS: TagColor[] = [
  "red",
  "orange",
  "green",
  "teal",
  "blue",
  "violet",
  "pink",
  "slate",
];

interface TagColorPickerProps {
  value: TagColor;
  onChange: (color: TagColor) => void;
}

export function TagColorPicker({ value, onChange }: TagColorPickerProps) {
  return (
    <View role="radiogroup" aria-label="Color" style={styles.field}>
      <Text variant="label" color="onSurfaceVariant">
        Color
      </Text>
      <ChipRow>
        {TAG_COLORS.map((color) => (
          <Chip
            key={color}
            text={capitalizeText(color)}
            tone={color}
            role="radio"
            aria-checked={color === value}
            leadingIcon={color === value ? CheckIcon : undefined}
            onPress={() => onChange(color)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
