import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import { StyleSheet } from "react-native";

import { type ColorName, MIN_TOUCH_SIZE, spacing } from "../theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ShowMoreButtonProps {
  label: string;
  color?: ColorName;
  onPress: () => void;
}

export function ShowMoreButton({ label, color = "primary", onPress }: ShowMoreButtonProps) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant="label" color={color}>
        {label}
      </Text>
      <Icon icon={ChevronDownIcon} size={16} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
});
