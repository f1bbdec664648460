import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import type { Person } from "../../api/schema";
import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import { ReadOnlyBanner } from "../connectivity/OfflineBanner";
import type { PeopleFilter } from "./peopleApi";
import { PeoplePicker } from "./PeoplePicker";

interface AddPeopleFormProps {
  /** The name of the group or room. */
  targetName: string | undefined;
  scope: PeopleFilter["scope"];
  memberIds: string[] | undefined;
  note: ReactNode;
  sendMutation: (memberIds: string[]) => Promise<{ error?: unknown }>;
}

/** A screen that adds people to a group or room, and closes once that has succeeded. */
export function AddPeopleForm({ targetName, sendMutation, ...pickerProps }: AddPeopleFormProps) {
  const navigation = useNavigation();
  const [people, setPeople] = useState<Person[]>([]);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitPeople(): Promise<void> {
    setIsSubmitting(true);
    const { error } = await sendMutation(people.map((person) => person.id));
    if (error) return setIsSubmitting(false);
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Add people"
          subtitle={targetName}
          dismissButton="close"
          action={
            people.length > 0 && (
              <Button
                label={`Add ${people.length}`}
                variant="header"
                size="small"
                isLoading={isSubmitting}
                onPress={submitPeople}
              />
            )
          }
        />
      }
    >
      <ReadOnlyBanner />
      <PeoplePicker {...pickerProps} selectedPeople={people} onChange={setPeople} />
      <UnsavedChangesGuard hasChanges={people.length > 0 && !isSubmitting} />
    </Screen>
  );
}
