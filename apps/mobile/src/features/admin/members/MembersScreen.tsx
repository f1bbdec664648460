import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import UserRoundPlusIcon from "lucide-react-native/icons/user-round-plus";
import UserRoundXIcon from "lucide-react-native/icons/user-round-x";
import UsersRoundIcon from "lucide-react-native/icons/users-round";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { usePageItems } from "../../../api/pagination";
import { ChoiceChips } from "../../../components/ChoiceChips";
import { EmptyView } from "../../../components/EmptyView";
import { FloatingButton } from "../../../components/FloatingButton";
import { ListRow } from "../../../components/ListRow";
import { NoResultsView } from "../../../components/NoResultsView";
import { QueryList } from "../../../components/QueryList";
import { RowChevron } from "../../../components/RowChevron";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { SearchField } from "../../../components/SearchField";
import { spacing } from "../../../theme/tokens";
import { ReadOnlyBanner } from "../../connectivity/OfflineBanner";
import { useNameSearch } from "../../people/useNameSearch";
import { UserAvatar } from "../../users/UserAvatar";
import { ROLE_NAMES } from "../../users/userTexts";
import type { StoreReference } from "../groups/storeReference";
import { type MemberFilter, useSearchMembersInfiniteQuery } from "./membersApi";

const FILTERS: Record<string, MemberFilter> = {
  Active: {},
  Managers: { role: "manager" },
  Deactivated: { state: "deactivated" },
};

export function MembersScreen({ route }: StaticScreenProps<{ store?: StoreReference }>) {
  const { store } = route.params;
  const navigation = useNavigation();
  const { searchText, inputProps, clearSearch } = useNameSearch();
  const [filterName, setFilterName] = useState("Active");
  const membersQuery = useSearchMembersInfiniteQuery({
    ...FILTERS[filterName],
    homeStoreId: store?.id,
    searchText,
  });
  const members = usePageItems(membersQuery);
  const inviteAction = {
    label: "Invite",
    onPress: () => navigation.navigate("NewInvite", { store }),
  };

  function resetSearch(): void {
    clearSearch();
    setFilterName("Active");
  }

  function renderEmptyView(): ReactElement {
    if (searchText) {
      const hasFilters = filterName !== "Active";
      return (
        <NoResultsView searchText={searchText} hasFilters={hasFilters} onClear={resetSearch} />
      );
    }
    if (filterName === "Deactivated") {
      return (
        <EmptyView
          icon={UserRoundXIcon}
          tone="slate"
          title="Nobody is deactivated"
          message="People who have left appear here, in case they come back."
          action={{ label: "Show active members", onPress: () => setFilterName("Active") }}
        />
      );
    }
    return (
      <EmptyView
        icon={UsersRoundIcon}
        title="Nobody here yet"
        message="People appear here once they've joined with an invite code."
        action={inviteAction}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Members"
          subtitle={store?.name}
          below={<SearchField {...inputProps} label="Name, store or e-mail" />}
        />
      }
    >
      <ReadOnlyBanner />
      <View style={styles.filters}>
        <ChoiceChips
          label="Show"
          options={Object.keys(FILTERS)}
          selectedOption={filterName}
          onSelect={setFilterName}
        />
      </View>
      <QueryList
        key={`${filterName} ${searchText}`}
        query={membersQuery}
        items={members}
        renderItem={({ item: member }) => (
          <ListRow
            title={member.displayName}
            subtitle={`${ROLE_NAMES[member.role]} · ${member.homeStoreName}`}
            leading={<UserAvatar user={member} size={40} />}
            trailing={<RowChevron />}
            onPress={() => navigation.navigate("MemberAccount", { userId: member.id })}
          />
        )}
        emptyView={renderEmptyView()}
      />
      {!!members?.length && (
        <FloatingButton icon={UserRoundPlusIcon} showsLabel {...inviteAction} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
