import { useState } from "react";

import { Screen } from "../../components/Screen";
import { SearchField } from "../../components/SearchField";
import { OfflineBanner } from "../connectivity/OfflineBanner";
import { GroupHeader } from "../groups/GroupHeader";
import { NoGroupView } from "../groups/NoGroupView";
import { useCurrentGroup } from "../groups/useCurrentGroup";
import { TagList } from "./TagList";

export function TagsScreen() {
  const group = useCurrentGroup();
  const [searchText, setSearchText] = useState("");

  return (
    <Screen
      header={
        <GroupHeader
          below={
            <SearchField label="Search tags" value={searchText} onChangeText={setSearchText} />
          }
        />
      }
    >
      <OfflineBanner text="Offline – showing saved tags" />
      {group ? (
        <TagList
          key={group.id}
          groupId={group.id}
          searchText={searchText}
          onClearSearch={() => setSearchText("")}
        />
      ) : (
        <NoGroupView />
      )}
    </Screen>
  );
}
