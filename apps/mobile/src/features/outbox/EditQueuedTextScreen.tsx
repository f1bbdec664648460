import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useController, useForm } from "react-hook-form";

import { fieldLimits } from "../../api/fieldLimits";
import { Button } from "../../components/Button";
import { FieldError } from "../../components/FieldError";
import { GrowingTextInput } from "../../components/GrowingTextInput";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScrollContent } from "../../components/ScrollContent";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import { useAppDispatch } from "../../device/appServices";
import { buildRequiredTextRules } from "../../lib/validation";
import { itemEdited } from "../sendQueue/sendQueueSlice";
import { useEditedItem } from "../sendQueue/useEditedItem";

// Messages have the same limit.
const TEXT_LIMIT = fieldLimits.CreateCommentRequest.text;

/** Edits an unsent comment or message. */
export function EditQueuedTextScreen({ route }: StaticScreenProps<{ itemId: string }>) {
  const { itemId } = route.params;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const item = useEditedItem(itemId);
  const form = useForm({ defaultValues: { text: item?.text ?? "" } });
  const { field, fieldState } = useController({
    control: form.control,
    name: "text",
    rules: buildRequiredTextRules(TEXT_LIMIT, "Write a few words."),
  });
  const { isDirty, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(({ text }) => {
    // The first press of a double tap has already closed the screen.
    if (!navigation.isFocused()) return;
    dispatch(itemEdited({ id: itemId, text }));
    navigation.goBack();
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title="Edit before sending"
          subtitle={item?.label}
          dismissButton="close"
          action={<Button label="Send" variant="header" size="small" onPress={submitForm} />}
        />
      }
    >
      <ScrollContent>
        <GrowingTextInput
          autoFocus
          aria-label="Text"
          value={field.value}
          onChangeText={field.onChange}
        />
        <FieldError message={fieldState.error?.message} />
      </ScrollContent>
      <UnsavedChangesGuard hasChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}
