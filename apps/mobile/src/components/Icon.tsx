import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import type { ColorName } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = "onSurfaceVariant" }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
}
