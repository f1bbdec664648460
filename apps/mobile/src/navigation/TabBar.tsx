import { BottomTabBar, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "../components/Icon";
import { Text } from "../components/Text";
import { createStyles } from "../theme/createStyles";
import { radius } from "../theme/tokens";

const TAB_BAR_HEIGHT = 54;

export function TabBar(props: BottomTabBarProps) {
  return <BottomTabBar {...props} style={{ height: TAB_BAR_HEIGHT + props.insets.bottom }} />;
}

interface TabIconProps {
  icon: LucideIcon;
  focused: boolean;
  badge?: ReactNode;
}

export function TabIcon({ icon, focused, badge }: TabIconProps) {
  const styles = useStyles();
  return (
    <View>
      <Icon icon={icon} size={24} color={focused ? "primary" : "onSurfaceMuted"} />
      {/* The tab bar renders both states of the icon, and VoiceOver would read both badges. */}
      <View accessibilityElementsHidden={focused} style={styles.badge}>
        <View style={styles.badgeRing}>{badge}</View>
      </View>
    </View>
  );
}

export function TabLabel({ focused, children }: { focused: boolean; children: string }) {
  const styles = useStyles();
  return (
    <Text
      variant="caption"
      weight={focused ? "semibold" : "medium"}
      color={focused ? "primary" : "onSurfaceMuted"}
      maxFontSizeMultiplier={1}
      style={styles.label}
    >
      {children}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: { position: "absolute", top: -7, left: 12, width: 44, flexDirection: "row" },
  badgeRing: { padding: 2, borderRadius: radius.pill, backgroundColor: colors.surface },
  // The negative margin lets the longest label use its tab's padding on a narrow phone.
  label: { fontSize: 11, lineHeight: 14, marginHorizontal: -10 },
}));
