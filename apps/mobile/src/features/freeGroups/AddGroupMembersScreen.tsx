import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import EyeIcon from "lucide-react-native/icons/eye";
import { useState } from "react";

import type { Person } from "../../api/schema";
import { Button } from "../../components/Button";
import { IconText } from "../../components/IconText";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import { useGetGroupDetailsQuery } from "../groups/groupSettingsApi";
import { PeoplePicker } from "../people/PeoplePicker";
import { useAddGroupMembersMutation } from "./freeGroupsApi";

export function AddGroupMembersScreen({ route }: StaticScreenProps<{ groupId: string }>) {
  const { groupId } = route.params;
  const navigation = useNavigation();
  const { data: group } = useGetGroupDetailsQuery({ groupId });
  const [addMembers, { isLoading, isSuccess }] = useAddGroupMembersMutation();
  const [people, setPeople] = useState<Person[]>([]);

  async function submitPeople(): Promise<void> {
    const { error } = await addMembers({ groupId, memberIds: people.map((person) => person.id) });
    if (!error) navigation.goBack();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Add people"
          subtitle={group?.name}
          dismissButton="close"
          action={
            people.length > 0 && (
              <Button
                label={`Add ${people.length}`}
                variant="header"
                size="small"
                isLoading={isLoading}
                onPress={submitPeople}
              />
            )
          }
        />
      }
    >
      <PeoplePicker
        scope="organization"
        selectedPeople={people}
        onChange={setPeople}
        memberIds={group?.members.map((member) => member.id)}
        note={<IconText icon={EyeIcon} text="New members can read earlier posts." />}
      />
      <UnsavedChangesGuard hasChanges={people.length > 0 && !isLoading && !isSuccess} />
    </Screen>
  );
}
