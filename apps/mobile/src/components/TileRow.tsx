import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { ToneName } from "../theme/themes";
import { spacing } from "../theme/tokens";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface TileRowProps extends PropsWithChildren {
  icon: LucideIcon;
  tone: ToneName;
  title: ReactNode;
  maxTitleLineCount?: number;
  subtitle: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** A row of any height, aligned to the top of its icon tile. `children` follow `subtitle`. */
export function TileRow({
  icon,
  tone,
  title,
  maxTitleLineCount,
  subtitle,
  trailing,
  style,
  onPress,
  children,
}: TileRowProps) {
  return (
    <Touchable onPress={onPress} style={[styles.row, style]}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.content}>
        <View>
          <Text weight="semibold" numberOfLines={maxTitleLineCount}>
            {title}
          </Text>
          <Text variant="bodySmall" color="onSurfaceMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
        {children}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - 1,
  },
  content: { flex: 1, gap: spacing.sm },
});
