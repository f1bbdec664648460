import { useController, useFormContext } from "react-hook-form";

import { fieldLimits } from "../../api/fieldLimits";
import { type DraftFile, getFileKey } from "../attachments/localFiles";
import { useFilePicker } from "../attachments/useFilePicker";
import type { PostFormValues } from "./postForm";

export const MAX_FILE_COUNT = fieldLimits.CreatePostRequest.attachmentIds.maxItems;

export function useFilesField() {
  const { getValues } = useFormContext<PostFormValues>();
  const { field } = useController<PostFormValues, "files">({ name: "files" });
  const files = field.value;
  const picker = useFilePicker({
    maxCount: MAX_FILE_COUNT - files.length,
    // The form can change while a large file is being stored.
    onPick: (pickedFiles) => field.onChange([...getValues("files"), ...pickedFiles]),
  });

  function removeFile(removedFile: DraftFile): void {
    field.onChange(files.filter((file) => getFileKey(file) !== getFileKey(removedFile)));
  }

  return { ...picker, files, removeFile };
}
