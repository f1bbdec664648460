import type { LucideIcon } from "lucide-react-native";

import type { ToneName } from "../theme/themes";
import { useTheme } from "../theme/useTheme";
import { Tile } from "./Tile";

interface IconTileProps {
  icon: LucideIcon;
  tone: ToneName;
  size?: number;
}

export function IconTile({ icon: Glyph, tone, size = 40 }: IconTileProps) {
  const { foreground } = useTheme().tones[tone];
  return (
    <Tile tone={tone} size={size}>
      <Glyph size={size / 2} color={foreground} />
    </Tile>
  );
}
