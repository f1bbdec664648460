import PlusIcon from "lucide-react-native/icons/plus";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { usePageItems } from "../../../api/pagination";
import type { AdministeredGroup } from "../../../api/schema";
import { FloatingButton } from "../../../components/FloatingButton";
import { ListRow, type ListRowProps } from "../../../components/ListRow";
import { NoResultsView } from "../../../components/NoResultsView";
import { QueryList } from "../../../components/QueryList";
import { RoundCheck } from "../../../components/RoundCheck";
import { RowChevron } from "../../../components/RowChevron";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { SearchField } from "../../../components/SearchField";
import { formatCount } from "../../../lib/text";
import { spacing } from "../../../theme/tokens";
import { ReadOnlyBanner } from "../../connectivity/OfflineBanner";
import { GroupTile } from "../../groups/GroupTile";
import { useNameSearch } from "../../people/useNameSearch";
import { type GroupFilter, useListAdministeredGroupsInfiniteQuery } from "../adminApi";

interface GroupListScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  filter: GroupFilter;
  emptyView: ReactElement;
  /** The floating button, which gives way to the action of `emptyView`. */
  createAction?: { label: string; onPress: () => void };
  /** The group that has a check, in a list from which one is chosen. */
  checkedGroupId?: string;
  /** Makes every row a checkbox, for a list from which several are chosen. */
  selectedGroupIds?: string[];
  onSelect: (group: AdministeredGroup) => void;
}

/** A searchable list of the groups that the user administers. `children` float above it. */
export function GroupListScreen({
  title,
  subtitle,
  filter,
  emptyView,
  createAction,
  checkedGroupId,
  selectedGroupIds,
  onSelect,
  children,
}: GroupListScreenProps) {
  const { searchText, inputProps, clearSearch } = useNameSearch();
  const groupsQuery = useListAdministeredGroupsInfiniteQuery({ ...filter, searchText });
  const groups = usePageItems(groupsQuery);
  const searchLabel = filter.type === "store" ? "Search stores" : "Search groups";

  function getSelectionProps({ id }: AdministeredGroup): Partial<ListRowProps> {
    if (selectedGroupIds) {
      const isChecked = selectedGroupIds.includes(id);
      const trailing = <RoundCheck isChecked={isChecked} />;
      return { role: "checkbox", "aria-checked": isChecked, trailing };
    }
    if (id === checkedGroupId) return { "aria-selected": true, trailing: <RoundCheck isChecked /> };
    return { trailing: <RowChevron /> };
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          below={<SearchField {...inputProps} label={searchLabel} />}
        />
      }
    >
      <ReadOnlyBanner />
      <QueryList
        key={searchText}
        query={groupsQuery}
        items={groups}
        ListHeaderComponent={<View style={styles.topMargin} />}
        renderItem={({ item: group }) => (
          <ListRow
            title={group.name}
            subtitle={describeGroup(group)}
            leading={<GroupTile group={group} size={42} />}
            {...getSelectionProps(group)}
            onPress={() => onSelect(group)}
          />
        )}
        emptyView={
          searchText ? <NoResultsView searchText={searchText} onClear={clearSearch} /> : emptyView
        }
      />
      {createAction && !!groups?.length && (
        <FloatingButton icon={PlusIcon} showsLabel {...createAction} />
      )}
      {children}
    </Screen>
  );
}

function describeGroup(group: AdministeredGroup): string {
  const size = formatCount(group.memberCount, "member");
  if (group.archived) return `Archived · ${size}`;
  return group.type === "store" && !group.hasManager ? `${size} · No manager yet` : size;
}

const styles = StyleSheet.create({
  topMargin: { height: spacing.sm },
});
