import UsersRoundIcon from "lucide-react-native/icons/users-round";
import { useController, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import type { Person } from "../../api/schema";
import { Button } from "../../components/Button";
import { FieldError } from "../../components/FieldError";
import { FormField } from "../../components/FormField";
import { IconText } from "../../components/IconText";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { setServerError } from "../../components/setServerError";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import { spacing } from "../../theme/tokens";
import { ReadOnlyBanner } from "../connectivity/OfflineBanner";
import { GROUP_NAME_FIELD } from "../groups/groupNameField";
import { useListGroupsQuery } from "../groups/groupsApi";
import { useCreateGroupMutation } from "../groups/groupSettingsApi";
import { useOpenGroup } from "../groups/useOpenGroup";
import { PeoplePicker } from "../people/PeoplePicker";

const EMPTY_GROUP: { name: string; people: Person[] } = { name: "", people: [] };

export function NewFreeGroupScreen() {
  const openGroup = useOpenGroup();
  const groupsQuery = useListGroupsQuery();
  const [createGroup] = useCreateGroupMutation();
  const form = useForm({ defaultValues: EMPTY_GROUP });
  const { field: peopleField } = useController({ control: form.control, name: "people" });
  const { errors, isDirty, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async ({ name, people }) => {
    const memberIds = people.map((person) => person.id);
    const { data: group, error } = await createGroup({ type: "free", name, memberIds });
    if (!group) return setServerError(form, error);
    // Home falls back to the home store while the list lacks the chosen group.
    await groupsQuery.refetch();
    openGroup(group.id);
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title="New free group"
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
        <FormField
          {...GROUP_NAME_FIELD}
          control={form.control}
          label="Group name"
          placeholder="Such as Running club"
        />
      </View>
      <PeoplePicker
        scope="organization"
        selectedPeople={peopleField.value}
        onChange={peopleField.onChange}
        note={
          errors.root ? (
            <FieldError message={errors.root.message} />
          ) : (
            <IconText icon={UsersRoundIcon} text="A feed of its own, for people from any store." />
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
