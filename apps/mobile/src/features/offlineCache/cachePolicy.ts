/** Highest first. A full cache drops the lowest priority first, and within it the oldest entry. */
export const CACHE_PRIORITIES = ["account", "unconfirmed", "list", "detail"] as const;

export type CachePriority = (typeof CACHE_PRIORITIES)[number];

export interface CachePolicy {
  /** A function receives the query's argument. */
  priority: CachePriority | ((queryArgument: never) => CachePriority);
  /** A record that leaves this list is inaccessible, so all data under its id leaves the cache. */
  definesAccess?: boolean;
  /** The list endpoints whose items can substitute for this endpoint's response. */
  listedBy?: string[];
}

export type CachePolicies = Record<string, CachePolicy>;
