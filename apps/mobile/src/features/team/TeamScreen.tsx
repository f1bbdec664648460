import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";

import { getReadableData } from "../../api/getReadableData";
import type { GroupMember } from "../../api/schema";
import { NoResultsView } from "../../components/NoResultsView";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { SearchField } from "../../components/SearchField";
import { ListSectionTitle } from "../../components/SectionTitle";
import { containsText, formatCount } from "../../lib/text";
import { OfflineBanner } from "../connectivity/OfflineBanner";
import { useListGroupsQuery, useListMembersQuery } from "../groups/groupsApi";
import { TeamMemberRow } from "./TeamMemberRow";

export function TeamScreen({ route }: StaticScreenProps<{ groupId: string }>) {
  const { groupId } = route.params;
  const [searchText, setSearchText] = useState("");
  const group = useListGroupsQuery().data?.find(({ id }) => id === groupId);
  const membersQuery = useListMembersQuery(groupId);
  const allMembers = getReadableData(membersQuery);
  const members = allMembers?.filter((member) => matchesSearch(member, searchText));

  const header = (
    <ScreenHeader
      title="Team"
      subtitle={group && `${group.name} · ${formatCount(group.memberCount, "person", "people")}`}
      below={
        <SearchField label="Search the team" value={searchText} onChangeText={setSearchText} />
      }
    />
  );

  return (
    <Screen header={header}>
      <OfflineBanner text="Offline – showing the saved list" />
      <QueryList
        key={searchText}
        query={membersQuery}
        items={members}
        renderItem={({ item: member, index }) => (
          <>
            {member.isManager !== members?.[index - 1]?.isManager && (
              <ListSectionTitle title={member.isManager ? "Managers" : "Members"} />
            )}
            <TeamMemberRow member={member} />
          </>
        )}
        emptyView={<NoResultsView searchText={searchText} onClear={() => setSearchText("")} />}
      />
    </Screen>
  );
}

function matchesSearch(member: GroupMember, searchText: string): boolean {
  return searchText.split(/\s+/).every((word) => containsText(member.displayName, word));
}
