import type { AppThunk } from "../../device/appServices";
import { itemRemoved } from "./sendQueueSlice";

/** Takes the item `id` out of the queue. */
export function discardItem(id: string): AppThunk {
  return (dispatch) => {
    dispatch(itemRemoved(id));
  };
}
