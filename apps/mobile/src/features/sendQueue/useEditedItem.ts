import { useEffect, useState } from "react";
import { useStore } from "react-redux";

import { useAppDispatch } from "../../device/appServices";
import { canEditItem, type QueueItem } from "./queueItem";
import { editingEnded, editingStarted, selectQueueItem } from "./sendQueueSlice";

/**
 * Keeps the item `id` from being sent while the caller is mounted. Returns its initial value, or
 * undefined if it was no longer editable.
 */
export function useEditedItem(id: string): QueueItem | undefined {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [item] = useState(() => selectQueueItem(store.getState(), id));

  useEffect(() => {
    dispatch(editingStarted(id));
    return () => void dispatch(editingEnded(id));
  }, [dispatch, id]);
  return item && canEditItem(item) ? item : undefined;
}
