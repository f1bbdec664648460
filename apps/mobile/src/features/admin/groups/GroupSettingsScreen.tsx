import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import PencilIcon from "lucide-react-native/icons/pencil";
import TagIcon from "lucide-react-native/icons/tag";

import { getReadableData } from "../../../api/getReadableData";
import type { CurrentUser, GroupDetails } from "../../../api/schema";
import { Card } from "../../../components/Card";
import { MenuRow } from "../../../components/MenuRow";
import { QueryFallback } from "../../../components/QueryFallback";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { ScrollContent } from "../../../components/ScrollContent";
import { formatCount } from "../../../lib/text";
import { useGetCurrentUserQuery } from "../../auth/authApi";
import { ReadOnlyBanner } from "../../connectivity/OfflineBanner";
import { FreeGroupMembersCard } from "../../freeGroups/FreeGroupMembersCard";
import { LeaveGroupRow } from "../../freeGroups/LeaveGroupRow";
import { useGetGroupDetailsQuery } from "../../groups/groupSettingsApi";
import { InviteManagerCallout } from "../invites/InviteManagerCallout";
import { ArchiveRow } from "./ArchiveRow";
import { HelpCodeCard } from "./HelpCodeCard";
import { RestoreCallout } from "./RestoreCallout";
import { StorePeopleCard } from "./StorePeopleCard";

const TYPE_NAMES = { store: "Store", free: "Free group", hq: "Headquarters" };

/** Shows the actions that the user may take on one store or free group. */
export function GroupSettingsScreen({ route }: StaticScreenProps<{ groupId: string }>) {
  const groupQuery = useGetGroupDetailsQuery({ groupId: route.params.groupId });
  const { data: user } = useGetCurrentUserQuery();
  const group = getReadableData(groupQuery);
  const subtitle =
    group && `${TYPE_NAMES[group.type]} · ${formatCount(group.memberCount, "member")}`;

  return (
    <Screen
      header={<ScreenHeader title={group?.name ?? "Group settings"} subtitle={subtitle} />}
      background="background"
    >
      <ReadOnlyBanner />
      {group && user ? (
        <GroupSettings group={group} user={user} />
      ) : (
        <QueryFallback query={groupQuery} />
      )}
    </Screen>
  );
}

function GroupSettings({ group, user }: { group: GroupDetails; user: CurrentUser }) {
  const navigation = useNavigation();
  const { id: groupId, name, archived, permissions } = group;
  const isFreeGroup = group.type === "free";
  const isAdministeredStore = group.type === "store" && permissions.canAdminister;
  const isMember = group.members.some((member) => member.id === user.id);

  return (
    <ScrollContent>
      {archived && <RestoreCallout group={group} />}
      {!archived && isAdministeredStore && !group.hasManager && (
        <InviteManagerCallout store={group} />
      )}
      {isAdministeredStore && <StorePeopleCard store={group} />}
      {!archived && group.helpCode && <HelpCodeCard store={group} helpCode={group.helpCode} />}
      {!archived && (
        <Card title="Settings">
          {permissions.canRename && (
            <MenuRow
              icon={PencilIcon}
              title="Rename"
              onPress={() => navigation.navigate("RenameGroup", { groupId, name })}
            />
          )}
          {permissions.canAdminister && (
            <MenuRow
              icon={TagIcon}
              title="Tags"
              onPress={() => navigation.navigate("ManageTags", { groupId })}
            />
          )}
        </Card>
      )}
      {isFreeGroup && <FreeGroupMembersCard group={group} />}
      {!archived && (
        <Card>
          {isFreeGroup && isMember && <LeaveGroupRow group={group} userId={user.id} />}
          {permissions.canArchive && <ArchiveRow group={group} />}
        </Card>
      )}
    </ScrollContent>
  );
}
