import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import type { ToneName } from "../theme/themes";
import { useTheme } from "../theme/useTheme";

const CORNER_RATIO = 0.27;

interface TileProps extends PropsWithChildren {
  tone: ToneName;
  size: number;
}

/** The decorative rounded square behind an icon or initials. */
export function Tile({ tone, size, children }: TileProps) {
  const backgroundColor = useTheme().tones[tone].background;
  const shape = { width: size, height: size, borderRadius: size * CORNER_RATIO, backgroundColor };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
