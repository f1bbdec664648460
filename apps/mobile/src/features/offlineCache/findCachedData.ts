import { isQueryAbout } from "./cacheEntries";
import type { CachePolicy } from "./cachePolicy";
import { selectCacheEntries } from "./offlineCacheSlice";
import { getRecords } from "./queryData";

/** The newest data on this phone for the query `key`: its own copy, or an item of a list. */
export function findCachedData(
  state: RootState,
  key: string,
  { listedBy = [] }: CachePolicy,
): unknown {
  // A list on screen may hold more pages than the cache has space for.
  const queryEntries = Object.entries(state.api.queries).map(([queryKey, query]) => ({
    key: queryKey,
    endpointName: query?.endpointName ?? "",
    data: query?.data,
    fetchedAt: query?.fulfilledTimeStamp ?? 0,
  }));

  return [...queryEntries, ...selectCacheEntries(state)]
    .filter((entry) => entry.key === key || listedBy.includes(entry.endpointName))
    .sort((first, second) => second.fetchedAt - first.fetchedAt)
    .map((entry) =>
      entry.key === key
        ? entry.data
        : getRecords(entry.data).find(({ id }) => id && isQueryAbout(key, id)),
    )
    .find((data) => data !== undefined);
}
