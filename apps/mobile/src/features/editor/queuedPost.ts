import type { JoinedGroup } from "../../api/schema";
import { describeTarget } from "../posts/broadcastTarget";
import type { NewQueueItem, QueueItem } from "../sendQueue/queueItem";
import { canRequireConfirmation, EMPTY_POST, mergeTagNames, type PostFormValues } from "./postForm";

export function convertToQueueItem(
  clientId: string,
  { groupId, body, files, typedTagName, ...payload }: PostFormValues,
  group: JoinedGroup | undefined,
): NewQueueItem<"post"> {
  const { broadcastTarget } = payload;
  const targetName = broadcastTarget ? describeTarget(broadcastTarget) : group?.name;
  return {
    id: clientId,
    kind: "post",
    targetId: groupId,
    label: targetName ? `Post to ${targetName}` : "Post",
    text: body,
    files,
    payload: {
      ...payload,
      tagNames: mergeTagNames(payload.tagNames, typedTagName),
      requiresConfirm: payload.requiresConfirm && canRequireConfirmation(broadcastTarget, group),
    },
  };
}

export function convertToFormValues(item: QueueItem<"post">): PostFormValues {
  return {
    ...EMPTY_POST,
    ...item.payload,
    groupId: item.targetId,
    body: item.text,
    files: item.files,
  };
}
