import { isPast } from "date-fns/isPast";

import { baseApi } from "../../api/baseApi";
import type { JoinedGroup } from "../../api/schema";
import type { AppThunk } from "../../device/appServices";
import { removeRecords } from "../offlineCache/cacheEntries";
import { cacheEntriesChanged, selectCacheEntries } from "../offlineCache/offlineCacheSlice";

/** Erases the cached data of expired help memberships, without asking the server. */
export function removeExpiredGroups(): AppThunk {
  return (dispatch, getState) => {
    const entries = selectCacheEntries(getState());
    const groupsEntry = entries.find((entry) => entry.endpointName === "listGroups");
    // The cache stores every endpoint's data as `unknown`.
    const expiredIds = ((groupsEntry?.data ?? []) as JoinedGroup[])
      .filter((group) => group.membershipExpiresAt && isPast(group.membershipExpiresAt))
      .map((group) => group.id);
    if (expiredIds.length === 0) return;

    dispatch(cacheEntriesChanged(removeRecords(entries, expiredIds)));
    // Open screens then repeat their queries, which are filled from what remains.
    dispatch(baseApi.util.resetApiState());
  };
}
