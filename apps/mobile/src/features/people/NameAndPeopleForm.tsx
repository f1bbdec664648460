import type { PropsWithChildren, ReactNode } from "react";
import { useController, type UseFormReturn, useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import type { Person } from "../../api/schema";
import { Button } from "../../components/Button";
import { FieldError } from "../../components/FieldError";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import { spacing } from "../../theme/tokens";
import { ReadOnlyBanner } from "../connectivity/OfflineBanner";
import type { PeopleFilter } from "./peopleApi";
import { PeoplePicker } from "./PeoplePicker";

export const EMPTY_NAME_AND_PEOPLE: { name: string; people: Person[] } = { name: "", people: [] };

interface NameAndPeopleFormProps extends PropsWithChildren {
  title: string;
  form: UseFormReturn<typeof EMPTY_NAME_AND_PEOPLE>;
  scope: PeopleFilter["scope"];
  /** The error for an empty selection. Without it, the selection may be empty. */
  noPeopleMessage?: string;
  note: ReactNode;
  onSubmit: () => void;
}

/** A screen that creates a group or room. `children` is its name field. */
export function NameAndPeopleForm({
  title,
  form: { control },
  scope,
  noPeopleMessage,
  note,
  onSubmit,
  children,
}: NameAndPeopleFormProps) {
  const { field } = useController({
    control,
    name: "people",
    rules: { required: noPeopleMessage },
  });
  const { errors, isDirty, isSubmitting } = useFormState({ control });

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          subtitle={`${field.value.length} selected`}
          dismissButton="close"
          action={
            <Button
              label="Create"
              variant="header"
              size="small"
              isLoading={isSubmitting}
              onPress={onSubmit}
            />
          }
        />
      }
    >
      <ReadOnlyBanner />
      <View style={styles.nameField}>{children}</View>
      <PeoplePicker
        scope={scope}
        selectedPeople={field.value}
        onChange={field.onChange}
        note={errors.root ? <FieldError message={errors.root.message} /> : note}
        errorMessage={errors.people?.message}
      />
      <UnsavedChangesGuard hasChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  nameField: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
