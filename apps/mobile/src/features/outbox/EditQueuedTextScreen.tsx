import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { fieldLimits } from "../../api/fieldLimits";
import { Button } from "../../components/Button";
import { FormField } from "../../components/FormField";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScrollContent } from "../../components/ScrollContent";
import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import { useAppDispatch } from "../../device/appServices";
import { buildRequiredTextRules, validateTextLength } from "../../lib/validation";
import { NotEditableScreen } from "../sendQueue/NotEditableScreen";
import type { QueueItem } from "../sendQueue/queueItem";
import { itemEdited } from "../sendQueue/sendQueueSlice";
import { useEditedItem } from "../sendQueue/useEditedItem";

// Messages have the same limit.
const TEXT_LIMIT = fieldLimits.CreateCommentRequest.text;
const TEXT_RULES = buildRequiredTextRules(TEXT_LIMIT, "Write a few words.");
const CAPTION_RULES = { validate: (text: string) => validateTextLength(text, TEXT_LIMIT) };

/** Edits an unsent comment or message. */
export function EditQueuedTextScreen({ route }: StaticScreenProps<{ itemId: string }>) {
  const item = useEditedItem(route.params.itemId);
  return item ? <QueuedTextForm item={item} /> : <NotEditableScreen />;
}

function QueuedTextForm({ item }: { item: QueueItem }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: { text: item.text } });
  const { isDirty, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(({ text }) => {
    // The first press of a double tap has already closed the screen.
    if (!navigation.isFocused()) return;
    dispatch(itemEdited({ id: item.id, text }));
    navigation.goBack();
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title="Edit before sending"
          subtitle={item.label}
          dismissButton="close"
          action={<Button label="Send" variant="header" size="small" onPress={submitForm} />}
        />
      }
    >
      <ScrollContent>
        <FormField
          control={form.control}
          name="text"
          rules={item.files.length > 0 ? CAPTION_RULES : TEXT_RULES}
          label={item.kind === "comment" ? "Comment text" : "Message text"}
          autoFocus
          multiline
        />
      </ScrollContent>
      <UnsavedChangesGuard hasChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}
