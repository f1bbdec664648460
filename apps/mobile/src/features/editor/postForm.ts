import type { CreatePostRequest, Mention } from "../../api/schema";

export type PostFormValues = Required<
  Omit<CreatePostRequest, "clientId" | "attachmentIds" | "mentionedUserIds">
> & { mentions: Mention[] };

export const EMPTY_POST: Omit<PostFormValues, "groupId"> = {
  title: "",
  body: "",
  tagNames: [],
  mentions: [],
  requiresConfirm: false,
  confirmDueAt: null,
};

/** Whether `values` are worth keeping as a draft. */
export function hasContent({ title, body, tagNames }: PostFormValues): boolean {
  return [title.trim(), body.trim(), tagNames].some((value) => value.length > 0);
}
