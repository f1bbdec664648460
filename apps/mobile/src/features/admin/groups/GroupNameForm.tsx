import { useForm } from "react-hook-form";

import type { GroupResponse } from "../../../api/schema";
import { FormField } from "../../../components/FormField";
import { Text } from "../../../components/Text";
import { useServerError } from "../../../components/useServerError";
import { FormScreen } from "../../connectivity/FormScreen";
import { GROUP_NAME_FIELD } from "../../groups/groupNameField";

interface GroupNameFormProps {
  title: string;
  label: string;
  hint: string;
  submitLabel: string;
  initialName?: string;
  saveName: (name: string) => Promise<{ data?: GroupResponse; error?: unknown }>;
  onSuccess: (group: GroupResponse) => void;
}

export function GroupNameForm({
  title,
  label,
  hint,
  submitLabel,
  initialName = "",
  saveName,
  onSuccess,
}: GroupNameFormProps) {
  const form = useForm({ defaultValues: { name: initialName } });
  const showServerError = useServerError(form);
  const { errors, isDirty, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async ({ name }) => {
    const { data: group, error } = await saveName(name);
    if (group) onSuccess(group);
    else showServerError(error);
  });

  return (
    <FormScreen
      title={title}
      submitLabel={submitLabel}
      isSubmitting={isSubmitting}
      hasChanges={isDirty}
      errorMessage={errors.root?.message}
      onSubmit={submitForm}
    >
      <FormField
        {...GROUP_NAME_FIELD}
        control={form.control}
        label={label}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={isSubmitting ? undefined : () => submitForm()}
      />
      <Text variant="bodySmall" color="onSurfaceMuted">
        {hint}
      </Text>
    </FormScreen>
  );
}
