import { useDrawerStatus } from "@react-navigation/drawer";
import { useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import HandshakeIcon from "lucide-react-native/icons/handshake";
import PlusIcon from "lucide-react-native/icons/plus";
import type { PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { JoinedGroup } from "../../api/schema";
import { ListRow } from "../../components/ListRow";
import { Logo } from "../../components/Logo";
import { MenuRow } from "../../components/MenuRow";
import { ListSectionTitle } from "../../components/SectionTitle";
import { Text } from "../../components/Text";
import { useAppDispatch } from "../../device/appServices";
import { formatDay } from "../../lib/dates";
import { formatCount } from "../../lib/text";
import { CompactTextProvider } from "../../theme/CompactTextProvider";
import { createStyles } from "../../theme/createStyles";
import { COMPACT_FONT_SCALE, radius, spacing } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { useGetCurrentUserQuery } from "../auth/authApi";
import { groupSelected } from "./currentGroupSlice";
import { GroupCountBadge } from "./GroupCountBadge";
import { useListGroupsQuery } from "./groupsApi";
import { GroupTile } from "./GroupTile";
import { useCurrentGroup } from "./useCurrentGroup";
import { useGroupCounts } from "./useGroupCounts";
import { useMembershipExpiry } from "./useMembershipExpiry";

const SECTIONS: { title: string; includesGroup: (group: JoinedGroup) => boolean }[] = [
  { title: "Your team", includesGroup: (group) => group.type === "hq" },
  {
    title: "Your store",
    includesGroup: (group) => group.type === "store" && group.membershipKind === "home",
  },
  { title: "Helping at", includesGroup: (group) => group.membershipKind === "help" },
  { title: "Free groups", includesGroup: (group) => group.type === "free" },
];

/** The content of the drawer. `children` follow the groups. */
export function GroupSwitcher({ onClose, children }: PropsWithChildren<{ onClose: () => void }>) {
  const navigation = useNavigation();
  const styles = useStyles();
  const { dark } = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const isOpen = useDrawerStatus() === "open";
  const { data: user } = useGetCurrentUserQuery();
  const { data: groups = [] } = useListGroupsQuery();
  useMembershipExpiry();

  function openScreen(name: "JoinHelpStore" | "NewFreeGroup"): void {
    onClose();
    navigation.navigate(name);
  }

  function selectGroup(group: JoinedGroup): void {
    dispatch(groupSelected(group.id));
    onClose();
  }

  return (
    <View
      aria-hidden={!isOpen}
      style={[styles.drawer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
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
        {SECTIONS.filter(({ includesGroup }) => groups.some(includesGroup)).map(
          ({ title, includesGroup }) => (
            <View key={title}>
              <ListSectionTitle title={title} />
              {groups.filter(includesGroup).map((group) => (
                <GroupRow key={group.id} group={group} onPress={() => selectGroup(group)} />
              ))}
            </View>
          ),
        )}
        {children}
      </ScrollView>
      <View style={styles.footer}>
        <CompactTextProvider>
          <MenuRow
            icon={HandshakeIcon}
            title="Join a help store"
            trailingIcon={null}
            onPress={() => openScreen("JoinHelpStore")}
          />
          <MenuRow
            icon={PlusIcon}
            title="New free group"
            trailingIcon={null}
            onPress={() => openScreen("NewFreeGroup")}
          />
        </CompactTextProvider>
      </View>
    </View>
  );
}

function GroupRow({ group, onPress }: { group: JoinedGroup; onPress: () => void }) {
  const styles = useStyles();
  const isCurrent = useCurrentGroup()?.id === group.id;
  const counts = useGroupCounts(group.id);
  const expiresAt = group.membershipExpiresAt;

  return (
    <View>
      {isCurrent && <View style={styles.highlight} />}
      <ListRow
        title={group.name}
        subtitle={
          expiresAt ? `Until ${formatDay(expiresAt)}` : formatCount(group.memberCount, "member")
        }
        leading={<GroupTile group={group} size={42} />}
        trailing={counts && <GroupCountBadge {...counts} />}
        aria-selected={isCurrent}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  drawer: { flex: 1 },
  organization: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  organizationName: { flex: 1, fontSize: 20 },
  footer: { paddingTop: spacing.xs, borderTopWidth: 1, borderColor: colors.outline },
  highlight: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: spacing.sm,
    right: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.primaryContainer,
  },
}));
