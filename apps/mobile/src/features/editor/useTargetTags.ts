import { skipToken } from "@reduxjs/toolkit/query";

import { usePageItems } from "../../api/pagination";
import type { TagSummary } from "../../api/schema";
import { useListAdministeredGroupsInfiniteQuery } from "../admin/adminApi";
import { useListAdministeredTagsQuery } from "../admin/tags/tagAdminApi";
import { useListGroupsQuery } from "../groups/groupsApi";
import type { BroadcastTarget } from "../posts/broadcastTarget";
import { useListTagsQuery } from "../tags/tagsApi";

/**
 * The tags of `groupId`. A broadcast creates its tags in each store, so it uses one store's: that
 * of the edited copy, or else the first of `target`.
 */
export function useTargetTags(groupId: string, target: BroadcastTarget | null): TagSummary[] {
  const isStoreCopy = useListGroupsQuery().data?.every((group) => group.id !== groupId);
  const storesQuery = useListAdministeredGroupsInfiniteQuery(
    target === "allStores" && isStoreCopy === false
      ? { type: "store", archived: false }
      : skipToken,
  );
  const allStores = usePageItems(storesQuery);
  const targetStores = target === "allStores" ? allStores : target;
  const storeId = isStoreCopy ? groupId : targetStores?.[0]?.id;

  const groupTagsQuery = useListTagsQuery(target ? skipToken : { groupId });
  const storeTagsQuery = useListAdministeredTagsQuery(
    target && storeId ? { groupId: storeId } : skipToken,
  );
  return (target ? storeTagsQuery : groupTagsQuery).currentData ?? [];
}
