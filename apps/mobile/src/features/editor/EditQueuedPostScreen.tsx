import type { StaticScreenProps } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import { useAppDispatch } from "../../device/appServices";
import { isItemOfKind } from "../sendQueue/queueItem";
import { itemEdited } from "../sendQueue/sendQueueSlice";
import { useEditedItem } from "../sendQueue/useEditedItem";
import { PostComposer } from "./PostComposer";
import { convertToFormValues } from "./queuedPost";

export function EditQueuedPostScreen({ route }: StaticScreenProps<{ itemId: string }>) {
  const { itemId } = route.params;
  const dispatch = useAppDispatch();
  const item = useEditedItem(itemId);
  if (!item || !isItemOfKind(item, "post")) {
    throw new Error(`itemId must name a queued post, got "${itemId}"`);
  }
  const form = useForm({ defaultValues: convertToFormValues(item) });
  const { isDirty, isSubmitting } = form.formState;

  return (
    <PostComposer
      form={form}
      clientId={itemId}
      title="Edit post"
      subtitle="Not sent yet"
      onSubmit={(editedItem) => dispatch(itemEdited(editedItem))}
    >
      <UnsavedChangesGuard hasChanges={isDirty && !isSubmitting} />
    </PostComposer>
  );
}
