import type { CreatePostRequest, JoinedGroup, Mention } from "../../api/schema";
import type { DraftFile } from "../attachments/localFiles";
import type { BroadcastTarget } from "../posts/broadcastTarget";

export type PostFormValues = Required<
  Omit<CreatePostRequest, "clientId" | "attachmentIds" | "mentionedUserIds">
> & {
  mentions: Mention[];
  files: DraftFile[];
  /** Takes precedence over `groupId`. */
  broadcastTarget: BroadcastTarget | null;
};

export const EMPTY_POST: Omit<PostFormValues, "groupId"> = {
  broadcastTarget: null,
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

export function canRequireConfirmation(
  broadcastTarget: BroadcastTarget | null,
  group: JoinedGroup | undefined,
): boolean {
  return !!broadcastTarget || !!group?.isManager;
}
