import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";

import { getReadableData } from "../../api/getReadableData";
import { NoResultsView } from "../../components/NoResultsView";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { SearchField } from "../../components/SearchField";
import { ListSectionTitle } from "../../components/SectionTitle";
import { containsWords, formatPersonCount } from "../../lib/text";
import { OfflineBanner } from "../connectivity/OfflineBanner";
import { useListMembersQuery } from "../groups/groupsApi";
import { useJoinedGroup } from "../groups/useJoinedGroup";
import { TeamMemberRow } from "./TeamMemberRow";

export function TeamScreen({ route }: StaticScreenProps<{ groupId: string }>) {
  const { groupId } = route.params;
  const [searchText, setSearchText] = useState("");
  const group = useJoinedGroup(groupId);
  const membersQuery = useListMembersQuery(groupId);
  const allMembers = getReadableData(membersQuery);
  const members = allMembers?.filter((member) => containsWords(member.displayName, searchText));

  const header = (
    <ScreenHeader
      title="Team"
      subtitle={group && `${group.name} · ${formatPersonCount(group.memberCount)}`}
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
