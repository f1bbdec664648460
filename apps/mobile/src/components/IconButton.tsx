import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";
import { IconButton as PaperIconButton } from "react-native-paper";

import { type ColorName, MIN_TOUCH_SIZE, radius } from "../theme/tokens";
import { Icon } from "./Icon";

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Aligns the glyph, not the touch area, with the margin of the row. */
  isFlush?: boolean;
}

export function IconButton({ icon, label, onPress, color, isFlush = false }: IconButtonProps) {
  return (
    <PaperIconButton
      icon={() => <Icon icon={icon} size={22} color={color} />}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.button, isFlush && styles.flushButton]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: 0,
    borderRadius: radius.control,
  },
  flushButton: { marginHorizontal: -10 },
});
