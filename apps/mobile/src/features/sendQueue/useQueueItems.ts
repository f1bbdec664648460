import { shallowEqual, useSelector } from "react-redux";

import { isItemOfKind, type QueueItem, type QueueItemKind } from "./queueItem";
import { selectQueueItems } from "./sendQueueSlice";

/** The unsent items of `kind`, failed ones included, oldest first. `targetId` narrows them. */
function selectItemsOfKind<Kind extends QueueItemKind>(
  state: RootState,
  kind: Kind,
  targetId?: string,
): QueueItem<Kind>[] {
  return selectQueueItems(state)
    .filter((item) => isItemOfKind(item, kind))
    .filter((item) => targetId === undefined || item.targetId === targetId);
}

export function useQueueItems<Kind extends QueueItemKind>(
  kind: Kind,
  targetId?: string,
): QueueItem<Kind>[] {
  return useSelector((state: RootState) => selectItemsOfKind(state, kind, targetId), shallowEqual);
}
