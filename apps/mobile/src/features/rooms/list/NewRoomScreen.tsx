import LockIcon from "lucide-react-native/icons/lock";
import { useController, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import type { Person } from "../../../api/schema";
import { Button } from "../../../components/Button";
import { FieldError } from "../../../components/FieldError";
import { FormField } from "../../../components/FormField";
import { IconText } from "../../../components/IconText";
import { Screen } from "../../../components/Screen";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { UnsavedChangesGuard } from "../../../components/UnsavedChangesGuard";
import { useStackNavigation } from "../../../components/useStackNavigation";
import { spacing } from "../../../theme/tokens";
import { ReadOnlyBanner } from "../../connectivity/OfflineBanner";
import { PeoplePicker } from "../../people/PeoplePicker";
import { ROOM_NAME_FIELD } from "../roomNameField";
import { useOpenRoomMutation } from "../roomsApi";
import { usePeopleScope } from "../usePeopleScope";

const EMPTY_ROOM: { name: string; people: Person[] } = { name: "", people: [] };

export function NewRoomScreen() {
  const navigation = useStackNavigation();
  const scope = usePeopleScope();
  const [openRoom] = useOpenRoomMutation();
  const form = useForm({ defaultValues: EMPTY_ROOM });
  const { field: peopleField } = useController({
    control: form.control,
    name: "people",
    rules: { required: "Choose at least one person." },
  });
  const { errors, isDirty, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async ({ name, people }) => {
    const { data: room } = await openRoom({ name, memberIds: people.map((person) => person.id) });
    if (room) navigation.replace("Room", { roomId: room.id });
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title="New room"
          subtitle={`${peopleField.value.length} selected`}
          dismissButton="close"
          action={
            <Button
              label="Create"
              variant="header"
              size="small"
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          }
        />
      }
    >
      <ReadOnlyBanner />
      <View style={styles.nameField}>
        <FormField {...ROOM_NAME_FIELD} control={form.control} />
      </View>
      <PeoplePicker
        scope={scope}
        selectedPeople={peopleField.value}
        onChange={peopleField.onChange}
        note={
          errors.people ? (
            <FieldError message={errors.people.message} />
          ) : (
            <IconText icon={LockIcon} text="Only the people you choose can see this room." />
          )
        }
      />
      <UnsavedChangesGuard hasChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  nameField: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
