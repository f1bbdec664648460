import { View } from "react-native";

import type { JoinedGroup } from "../../api/schema";
import { ListRow } from "../../components/ListRow";
import { ListSectionTitle } from "../../components/SectionTitle";
import { useAppDispatch } from "../../device/appServices";
import { formatDay } from "../../lib/dates";
import { formatCount } from "../../lib/text";
import { createStyles } from "../../theme/createStyles";
import { radius, spacing } from "../../theme/tokens";
import { groupSelected } from "./currentGroupSlice";
import { GroupCountBadge } from "./GroupCountBadge";
import { useListGroupsQuery } from "./groupsApi";
import { GroupTile } from "./GroupTile";
import { useCurrentGroup } from "./useCurrentGroup";
import { useGroupCounts } from "./useGroupCounts";

const SECTIONS: { title: string; includesGroup: (group: JoinedGroup) => boolean }[] = [
  { title: "Your team", includesGroup: (group) => group.type === "hq" },
  {
    title: "Your store",
    includesGroup: (group) => group.type === "store" && group.membershipKind === "home",
  },
  { title: "Helping at", includesGroup: (group) => group.membershipKind === "help" },
  { title: "Free groups", includesGroup: (group) => group.type === "free" },
];

/** The user's groups by kind. Pressing one makes it the current group and calls `onSelect`. */
export function GroupSections({ onSelect }: { onSelect: () => void }) {
  const dispatch = useAppDispatch();
  const { data: groups = [] } = useListGroupsQuery();

  function selectGroup(group: JoinedGroup): void {
    dispatch(groupSelected(group.id));
    onSelect();
  }

  return SECTIONS.filter(({ includesGroup }) => groups.some(includesGroup)).map(
    ({ title, includesGroup }) => (
      <View key={title}>
        <ListSectionTitle title={title} />
        {groups.filter(includesGroup).map((group) => (
          <GroupRow key={group.id} group={group} onPress={() => selectGroup(group)} />
        ))}
      </View>
    ),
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
