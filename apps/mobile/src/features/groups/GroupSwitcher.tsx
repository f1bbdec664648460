import { useDrawerStatus } from "@react-navigation/drawer";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Logo } from "../../components/Logo";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";
import { CompactTextProvider } from "../../theme/CompactTextProvider";
import { COMPACT_FONT_SCALE, spacing } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { useGetCurrentUserQuery } from "../auth/authApi";
import { GroupActions } from "./GroupActions";
import { GroupSections } from "./GroupSections";

/** `children` follow the groups. */
type GroupSwitcherProps = PropsWithChildren<{ onClose: () => void }>;

/** The switcher as the content of the drawer. */
export function GroupSwitcherPanel({ onClose, children }: GroupSwitcherProps) {
  const { dark } = useTheme();
  const insets = useSafeAreaInsets();
  const isOpen = useDrawerStatus() === "open";
  const { data: user } = useGetCurrentUserQuery();

  return (
    <View
      aria-hidden={!isOpen}
      style={[styles.panel, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      {isOpen && !dark && <StatusBar style="dark" />}
      <View style={styles.organization}>
        <Logo size={36} />
        <Text
          role="heading"
          variant="headline"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.organizationName}
        >
          {user?.orgName}
        </Text>
      </View>
      <ScrollView>
        <GroupSections onSelect={onClose} />
        {children}
      </ScrollView>
      <CompactTextProvider>
        <GroupActions onOpen={onClose} />
      </CompactTextProvider>
    </View>
  );
}

/** The switcher as a sheet, shown while the drawer's status is open. */
export function GroupSwitcherSheet({ onClose, children }: GroupSwitcherProps) {
  if (useDrawerStatus() === "closed") return null;

  return (
    <Sheet title="Your groups" onClose={onClose}>
      <View style={styles.sheetGroups}>
        <GroupSections onSelect={onClose} />
        {children}
      </View>
      <GroupActions onOpen={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  organization: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  organizationName: { flex: 1, fontSize: 20 },
  sheetGroups: { paddingBottom: spacing.sm },
});
