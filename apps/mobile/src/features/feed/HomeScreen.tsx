import { useNavigation } from "@react-navigation/native";

import { Screen } from "../../components/Screen";
import { SearchFieldButton } from "../../components/SearchField";
import { OfflineBanner } from "../connectivity/OfflineBanner";
import { GroupHeader } from "../groups/GroupHeader";
import { NoGroupView } from "../groups/NoGroupView";
import { useCurrentGroup } from "../groups/useCurrentGroup";
import { GroupFeed } from "./GroupFeed";

export function HomeScreen() {
  const navigation = useNavigation();
  const group = useCurrentGroup();
  const searchButton = group && (
    <SearchFieldButton
      label="Search posts and files"
      onPress={() => navigation.navigate("Search", { groupId: group.id })}
    />
  );

  return (
    <Screen header={<GroupHeader below={searchButton} />}>
      <OfflineBanner />
      {group ? <GroupFeed key={group.id} group={group} /> : <NoGroupView />}
    </Screen>
  );
}
