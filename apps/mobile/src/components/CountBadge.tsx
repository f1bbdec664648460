import { StyleSheet } from "react-native";
import { Badge } from "react-native-paper";

import { fontFamilies } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

const MAX_SHOWN_COUNT = 99;

export interface CountBadgeProps {
  count: number;
  tone?: "primarySolid" | "warningSolid";
}

/** Renders nothing for a count of zero. */
export function CountBadge({ count, tone = "primarySolid" }: CountBadgeProps) {
  const { foreground, background } = useTheme().tones[tone];
  if (count === 0) return null;

  return (
    <Badge
      size={20}
      maxFontSizeMultiplier={1}
      style={[styles.badge, { color: foreground, backgroundColor: background }]}
    >
      {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "center",
    paddingHorizontal: 5,
    fontFamily: fontFamilies.bold,
    fontSize: 11,
    lineHeight: 20,
  },
});
