import type { StaticScreenProps } from "@react-navigation/native";
import { useForm } from "react-hook-form";

import { UnsavedChangesGuard } from "../../components/UnsavedChangesGuard";
import { useAppDispatch } from "../../device/appServices";
import { NotEditableScreen } from "../sendQueue/NotEditableScreen";
import { isItemOfKind, type QueueItem } from "../sendQueue/queueItem";
import { itemEdited } from "../sendQueue/sendQueueSlice";
import { useEditedItem } from "../sendQueue/useEditedItem";
import { PostComposer } from "./PostComposer";
import { convertToFormValues } from "./queuedPost";

export function EditQueuedPostScreen({ route }: StaticScreenProps<{ itemId: string }>) {
  const item = useEditedItem(route.params.itemId);
  if (!item || !isItemOfKind(item, "post")) return <NotEditableScreen />;
  return <QueuedPostForm item={item} />;
}

function QueuedPostForm({ item }: { item: QueueItem<"post"> }) {
  const dispatch = useAppDispatch();
  const form = useForm({ defaultValues: convertToFormValues(item) });
  const { isDirty, isSubmitting } = form.formState;

  return (
    <PostComposer
      form={form}
      clientId={item.id}
      title="Edit post"
      subtitle="Not sent yet"
      onSubmit={(editedItem) => dispatch(itemEdited(editedItem))}
    >
      <UnsavedChangesGuard hasChanges={isDirty && !isSubmitting} />
    </PostComposer>
  );
}
