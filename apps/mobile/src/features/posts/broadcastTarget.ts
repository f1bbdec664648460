import type { GroupResponse, StoreSelection } from "../../api/schema";
import { formatCount } from "../../lib/text";

export type ChosenStore = Pick<GroupResponse, "id" | "name">;

/** The stores of a broadcast that has not been sent yet. */
export type BroadcastTarget = "allStores" | ChosenStore[];

export function getStoreSelection(target: BroadcastTarget): StoreSelection {
  return target === "allStores" ? {} : { storeIds: target.map((store) => store.id) };
}

/** "all stores", "3 stores" or the only store's name. For use inside a sentence. */
export function describeTarget(target: BroadcastTarget): string {
  if (target === "allStores") return "all stores";
  const [firstStore, secondStore] = target;
  return firstStore && !secondStore ? firstStore.name : formatCount(target.length, "store");
}

export function describeBroadcastScope({ toAllStores }: { toAllStores?: boolean }): string {
  return toAllStores ? "To all stores" : "To selected stores";
}
