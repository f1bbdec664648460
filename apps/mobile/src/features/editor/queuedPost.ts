import type { JoinedGroup } from "../../api/schema";
import type { NewQueueItem, QueueItem } from "../sendQueue/queueItem";
import { EMPTY_POST, type PostFormValues } from "./postForm";

export function convertToQueueItem(
  clientId: string,
  { groupId, body, files, ...payload }: PostFormValues,
  group: JoinedGroup | undefined,
): NewQueueItem<"post"> {
  return {
    id: clientId,
    kind: "post",
    targetId: groupId,
    label: group ? `Post to ${group.name}` : "Post",
    text: body,
    files,
    payload: { ...payload, requiresConfirm: payload.requiresConfirm && !!group?.isManager },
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
