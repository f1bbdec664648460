import type { PropsWithChildren } from "react";
import type { UseFormReturn } from "react-hook-form";

import { ScrollContent } from "../../components/ScrollContent";
import { MentionPicker } from "../mentions/MentionPicker";
import { EditorToolbar } from "./EditorToolbar";
import { FilesField } from "./FilesField";
import type { PostFormValues } from "./postForm";
import { PostTextFields } from "./PostTextFields";
import { TagsField } from "./TagsField";
import { useBodyMentions } from "./useBodyMentions";

// The combined height of `EditorToolbar` and a full `MentionPicker`.
const MENTION_CARET_CLEARANCE = 220;

interface EditorFieldsProps extends PropsWithChildren {
  form: UseFormReturn<PostFormValues>;
}

/** The fields and the toolbar of every post editor. `children` follow the fields. */
export function EditorFields({ form, children }: EditorFieldsProps) {
  const { controller, candidates } = useBodyMentions(form);

  return (
    <>
      <ScrollContent bottomOffset={controller.query ? MENTION_CARET_CLEARANCE : undefined}>
        <PostTextFields bodyController={controller} />
        <FilesField />
        <TagsField />
        {children}
      </ScrollContent>
      <MentionPicker controller={controller} candidates={candidates} />
      <EditorToolbar onMention={controller.startMention} />
    </>
  );
}
