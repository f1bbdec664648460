import { DrawerActions, useNavigation } from "@react-navigation/native";
import ChevronDownIcon from "lucide-react-native/icons/chevron-down";
import SettingsIcon from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { JoinedGroup } from "../../api/schema";
import { HeaderBar } from "../../components/HeaderBar";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { Logo } from "../../components/Logo";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { formatCount } from "../../lib/text";
import { MIN_TOUCH_SIZE, spacing } from "../../theme/tokens";
import { useGetCurrentUserQuery } from "../auth/authApi";
import { UserAvatar } from "../users/UserAvatar";
import { GroupTile } from "./GroupTile";
import { useCurrentGroup } from "./useCurrentGroup";

const MEMBERSHIP_NAMES = { home: "Your store", help: "Helping here", free: "Free group" };

/** The header of the tabs that show one group. Pressing the name opens the switcher. */
export function GroupHeader({ below }: { below?: ReactNode }) {
  const navigation = useNavigation();
  const group = useCurrentGroup();
  const { data: user } = useGetCurrentUserQuery();
  const title = group?.name ?? "Kairan";

  return (
    <HeaderBar below={below}>
      <Touchable
        aria-label={`${title}, switch group`}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        style={styles.switcher}
      >
        {group ? <GroupTile group={group} size={38} /> : <Logo size={38} />}
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text
              variant="title"
              weight="bold"
              color="onHeader"
              numberOfLines={1}
              style={styles.title}
            >
              {title}
            </Text>
            <Icon icon={ChevronDownIcon} size={16} color="onHeader" />
          </View>
          {group && (
            <Text variant="caption" color="onHeaderMuted" numberOfLines={1}>
              {describeGroup(group)}
            </Text>
          )}
        </View>
      </Touchable>
      {group?.type === "free" && (
        <IconButton
          icon={SettingsIcon}
          label="Group settings"
          color="onHeader"
          onPress={() => navigation.navigate("GroupSettings", { groupId: group.id })}
        />
      )}
      {user && (
        <Touchable
          aria-label="Your profile"
          hitSlop={spacing.xs}
          onPress={() => navigation.navigate("Main", { screen: "Tabs", params: { screen: "Me" } })}
        >
          <UserAvatar user={user} ringColor="header" />
        </Touchable>
      )}
    </HeaderBar>
  );
}

function describeGroup(group: JoinedGroup): string {
  const relation = group.type === "hq" ? "Your team" : MEMBERSHIP_NAMES[group.membershipKind];
  return `${relation} · ${formatCount(group.memberCount, "member")}`;
}

const styles = StyleSheet.create({
  switcher: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm + 2,
    minHeight: MIN_TOUCH_SIZE,
  },
  texts: { flex: 1 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs + 2 },
  title: { flexShrink: 1, fontSize: 18 },
});
