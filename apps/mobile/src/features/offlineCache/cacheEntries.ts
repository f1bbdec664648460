import { weakMapMemoize } from "@reduxjs/toolkit";

import { CACHE_PRIORITIES, type CachePriority } from "./cachePolicy";
import { filterRecords, getRecords, isPagedData, type ListRecord, takePages } from "./queryData";

// Base64 adds a third after encryption, and Android cannot read a value of about 2 MB.
export const MAX_CACHE_BYTES = 1_000_000;

export interface CacheEntry {
  /** RTK Query's cache key: the endpoint's name and its serialized argument. */
  key: string;
  endpointName: string;
  data: unknown;
  priority: CachePriority;
  /** In milliseconds since the epoch. */
  fetchedAt: number;
}

// redux-persist serializes each value twice.
const countStoredBytes = weakMapMemoize(
  (value: unknown) => new TextEncoder().encode(JSON.stringify(JSON.stringify(value))).length,
);

/** Adds or replaces `newEntry`, then drops what exceeds `MAX_CACHE_BYTES`. */
export function addEntry(entries: CacheEntry[], newEntry: CacheEntry): CacheEntry[] {
  const getRank = (entry: CacheEntry) => CACHE_PRIORITIES.indexOf(entry.priority);
  const candidates = [newEntry, ...removeEntry(entries, newEntry.key)].sort(
    (first, second) => getRank(first) - getRank(second),
  );

  const keptEntries: CacheEntry[] = [];
  let freeBytes = MAX_CACHE_BYTES;
  for (const candidate of candidates) {
    const entry = trimEntry(candidate, freeBytes);
    if (!entry) continue;
    keptEntries.push(entry);
    freeBytes -= countEntryBytes(entry);
  }
  return keptEntries;
}

export function removeEntry(entries: CacheEntry[], key: string): CacheEntry[] {
  return entries.filter((entry) => entry.key !== key);
}

/** Removes the records `ids`, the records of groups among them, and every query about either. */
export function removeRecords(entries: CacheEntry[], ids: string[]): CacheEntry[] {
  const isRemoved = (record: ListRecord) =>
    ids.some((id) => id === record.id || id === record.groupId);
  const removedRecords = entries.flatMap((entry) => getRecords(entry.data)).filter(isRemoved);
  const removedIds = [...ids, ...removedRecords.flatMap((record) => record.id ?? [])];

  return entries
    .filter((entry) => !removedIds.some((id) => isQueryAbout(entry.key, id)))
    .map((entry) => ({ ...entry, data: filterRecords(entry.data, (item) => !isRemoved(item)) }));
}

/** Whether the argument in the cache key `key` contains `id`. */
export function isQueryAbout(key: string, id: string): boolean {
  return key.includes(JSON.stringify(id));
}

/** Drops the last pages of `entry` until it fits into `maxBytes`. Undefined if it never does. */
function trimEntry(entry: CacheEntry, maxBytes: number): CacheEntry | undefined {
  const { data } = entry;
  if (countEntryBytes(entry) <= maxBytes) return entry;
  if (!isPagedData(data) || data.pages.length <= 1) return undefined;
  return trimEntry({ ...entry, data: takePages(data, data.pages.length - 1) }, maxBytes);
}

const countEntryBytes = weakMapMemoize(({ data, ...fields }: CacheEntry): number => {
  const parts = isPagedData(data) ? [fields, data.pageParams, ...data.pages] : [fields, data];
  return parts.reduce<number>((total, part) => total + countStoredBytes(part), 0);
});
