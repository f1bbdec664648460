import type { StaticScreenProps } from "@react-navigation/native";
import SearchIcon from "lucide-react-native/icons/search";
import { useState } from "react";

import { EmptyView } from "../../components/EmptyView";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { SearchField } from "../../components/SearchField";
import { useSearchField } from "../../components/useSearchField";
import { OfflineBanner } from "../connectivity/OfflineBanner";
import { useJoinedGroup } from "../groups/useJoinedGroup";
import { MAX_SEARCH_LENGTH } from "./searchApi";
import { SearchFilterChips, type SearchFilters } from "./SearchFilterChips";
import { SearchResults } from "./SearchResults";

export function SearchScreen({ route }: StaticScreenProps<{ groupId: string }>) {
  const { groupId } = route.params;
  const group = useJoinedGroup(groupId);
  const { searchText, inputProps, clearSearch } = useSearchField(MAX_SEARCH_LENGTH);
  const [filters, setFilters] = useState<SearchFilters>({});
  const hasFilters = Object.values(filters).some(Boolean);

  function resetSearch(): void {
    clearSearch();
    setFilters({});
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Search"
          subtitle={group?.name}
          below={<SearchField autoFocus label="Search posts and files" {...inputProps} />}
        />
      }
    >
      <OfflineBanner text="Offline – search needs a connection" />
      <SearchFilterChips groupId={groupId} filters={filters} onChange={setFilters} />
      {searchText || hasFilters ? (
        <SearchResults
          filter={{ groupId, searchText, ...filters }}
          hasFilters={hasFilters}
          onClear={resetSearch}
        />
      ) : (
        <EmptyView
          icon={SearchIcon}
          title="Find an earlier post"
          message="Type any part of its title, its text or the name of a file."
        />
      )}
    </Screen>
  );
}
