import type { CreatePostRequest, Mention } from "../../api/schema";
import type { DraftFile } from "../attachments/localFiles";

export type PostFormValues = Required<
  Omit<CreatePostRequest, "clientId" | "attachmentIds" | "mentionedUserIds">
> & { mentions: Mention[]; files: DraftFile[] };

export const EMPTY_POST: Omit<PostFormValues, "groupId"> = {
  title: "",
  body: "",
  tagNames: [],
  mentions: [],
  files: [],
  requiresConfirm: false,
  confirmDueAt: null,
};

/** Whether `values` are worth keeping as a draft. */
export function hasContent({ title, body, tagNames, files }: PostFormValues): boolean {
  return [title.trim(), body.trim(), tagNames, files].some((value) => value.length > 0);
}
