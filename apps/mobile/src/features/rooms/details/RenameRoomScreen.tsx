import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { FormField } from "../../../components/FormField";
import { useServerError } from "../../../components/useServerError";
import { FormScreen } from "../../connectivity/FormScreen";
import { ROOM_NAME_FIELD } from "../roomNameField";
import { useRenameRoomMutation } from "../roomsApi";

export function RenameRoomScreen({ route }: StaticScreenProps<{ roomId: string; name: string }>) {
  const navigation = useNavigation();
  const [renameRoom] = useRenameRoomMutation();
  const form = useForm({ defaultValues: { name: route.params.name } });
  const showServerError = useServerError(form);
  const { errors, isDirty, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async ({ name }) => {
    const { error } = await renameRoom({ roomId: route.params.roomId, name });
    if (error) return showServerError(error);
    navigation.goBack();
  });

  return (
    <FormScreen
      title="Rename room"
      submitLabel="Save"
      isSubmitting={isSubmitting}
      hasChanges={isDirty}
      errorMessage={errors.root?.message}
      onSubmit={submitForm}
    >
      <FormField
        {...ROOM_NAME_FIELD}
        control={form.control}
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
    </FormScreen>
  );
}
