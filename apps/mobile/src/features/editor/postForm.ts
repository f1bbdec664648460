import type { CreatePostRequest } from "../../api/schema";

export type PostFormValues = Required<Omit<CreatePostRequest, "clientId" | "attachmentIds">>;

export const EMPTY_POST: Omit<PostFormValues, "groupId"> = {
  title: "",
  body: "",
  tagNames: [],
  mentionedUserIds: [],
  requiresConfirm: false,
  confirmDueAt: null,
};

/** Whether `values` are worth keeping as a draft. */
export function hasContent({ title, body, tagNames }: PostFormValues): boolean {
  return [title.trim(), body.trim(), tagNames].some((value) => value.length > 0);
}
