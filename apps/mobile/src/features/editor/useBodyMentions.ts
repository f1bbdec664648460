import { type UseFormReturn, useWatch } from "react-hook-form";

import { useListMembersQuery } from "../groups/groupsApi";
import { useMentionInput } from "../mentions/useMentionInput";
import type { PostFormValues } from "./postForm";

/** Returns the props of the `MentionPicker` for the body of `form`. */
export function useBodyMentions(form: UseFormReturn<PostFormValues>) {
  const [groupId, text, mentions] = useWatch({
    control: form.control,
    name: ["groupId", "body", "mentions"],
  });
  const { isSubmitted } = form.formState;
  const { currentData: candidates } = useListMembersQuery(groupId);

  const controller = useMentionInput({ text, mentions }, (value) => {
    form.setValue("mentions", value.mentions, { shouldDirty: true });
    form.setValue("body", value.text, { shouldDirty: true, shouldValidate: isSubmitted });
  });
  return { controller, candidates };
}
