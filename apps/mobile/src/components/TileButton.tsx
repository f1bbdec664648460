import type { LucideIcon } from "lucide-react-native";
import { StyleSheet } from "react-native";

import type { ToneName } from "../theme/themes";
import { MIN_TOUCH_SIZE } from "../theme/tokens";
import { IconTile } from "./IconTile";
import { Touchable } from "./Touchable";

interface TileButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: ToneName;
  size?: number;
  disabled?: boolean;
}

/** An icon button on a tinted square. */
export function TileButton({
  icon,
  label,
  onPress,
  tone = "slate",
  size = 36,
  disabled = false,
}: TileButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled]}
    >
      <IconTile icon={icon} tone={tone} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.4 },
});
