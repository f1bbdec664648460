import { type UseFormReturn, useWatch } from "react-hook-form";

import { useMentionInput } from "../mentions/useMentionInput";
import type { PostFormValues } from "./postForm";
import { useMentionCandidates } from "./useMentionCandidates";

/** Returns the props of the `MentionPicker` for the body of `form`. */
export function useBodyMentions(form: UseFormReturn<PostFormValues>) {
  const [groupId, broadcastTarget, text, mentions] = useWatch({
    control: form.control,
    name: ["groupId", "broadcastTarget", "body", "mentions"],
  });
  const { isSubmitted } = form.formState;

  const controller = useMentionInput({ text, mentions }, (value) => {
    form.setValue("mentions", value.mentions, { shouldDirty: true });
    form.setValue("body", value.text, { shouldDirty: true, shouldValidate: isSubmitted });
  });
  const candidates = useMentionCandidates(groupId, broadcastTarget, controller.query?.searchText);
  return { controller, candidates };
}
