import type { CreatePostRequest, JoinedGroup, Mention } from "../../api/schema";
import type { DraftFile } from "../attachments/localFiles";
import type { BroadcastTarget } from "../posts/broadcastTarget";

export type PostFormValues = Required<
  Omit<CreatePostRequest, "clientId" | "attachmentIds" | "mentionedUserIds">
> & {
  mentions: Mention[];
  files: DraftFile[];
  /** The text of the tag picker. */
  typedTagName: string;
  /** Takes precedence over `groupId`. */
  broadcastTarget: BroadcastTarget | null;
};

export const EMPTY_POST: Omit<PostFormValues, "groupId"> = {
  broadcastTarget: null,
  title: "",
  body: "",
  tagNames: [],
  typedTagName: "",
  mentions: [],
  files: [],
  requiresConfirm: false,
  confirmDueAt: null,
};

/** Whether `values` hold any text, tag or file. */
export function hasContent({ title, body, tagNames, files }: PostFormValues): boolean {
  return [title.trim(), body.trim(), tagNames, files].some((value) => value.length > 0);
}

/** Returns the tags to submit, with one that the user typed and did not pick. */
export function mergeTagNames(tagNames: string[], typedTagName: string): string[] {
  const typedName = typedTagName.trim();
  return typedName ? [...tagNames, typedName] : tagNames;
}

export function canRequireConfirmation(
  broadcastTarget: BroadcastTarget | null,
  group: JoinedGroup | undefined,
): boolean {
  return !!broadcastTarget || !!group?.isManager;
}
