import { createListenerMiddleware, type Middleware } from "@reduxjs/toolkit";
import { QueryStatus } from "@reduxjs/toolkit/query";

import { isNotFoundError } from "../../api/apiError";
import { baseApi } from "../../api/baseApi";
import type { AppDispatch, AppThunk } from "../../device/appServices";
import { addEntry, isQueryAbout, removeEntry, removeRecords } from "./cacheEntries";
import type { CachePolicies, CachePolicy } from "./cachePolicy";
import { findCachedData } from "./findCachedData";
import { cacheEntriesChanged, selectCacheEntries } from "./offlineCacheSlice";
import { getRecords, isPagedData, replaceFirstPages, takePages } from "./queryData";

interface CachedQuery {
  key: string;
  endpointName: string;
  argument: unknown;
  policy: CachePolicy;
}

/** Copies query results into the cache, and fills a query from it until its response arrives. */
export function createOfflineCacheMiddleware(policies: CachePolicies): Middleware {
  const listener = createListenerMiddleware<RootState, AppDispatch>();
  // A response can arrive after access to its group or room has ended, and must not be cached.
  const inaccessibleIds = new Set<string>();

  listener.startListening({
    predicate: (_action, state, previousState) => state.api.queries !== previousState.api.queries,
    effect(_action, { dispatch, getState, getOriginalState }) {
      const previousResults = getOriginalState().api.queries;

      for (const [key, result] of Object.entries(getState().api.queries)) {
        const policy = policies[result?.endpointName ?? ""];
        if (!result?.endpointName || !policy || result === previousResults[key]) continue;
        const query = {
          key,
          endpointName: result.endpointName,
          argument: result.originalArgs,
          policy,
        };
        const hasNewStatus = result.status !== previousResults[key]?.status;
        const previousData = previousResults[key]?.data;

        if (isNotFoundError(result.error)) {
          dispatch(cacheEntriesChanged(removeEntry(selectCacheEntries(getState()), key)));
        } else if (result.fulfilledTimeStamp) {
          dispatch(saveResult(query, result.data, result.fulfilledTimeStamp, inaccessibleIds));
        } else if (hasNewStatus && result.status === QueryStatus.rejected) {
          dispatch(fillFromCache(query, Infinity));
        } else if (hasNewStatus && result.data === undefined) {
          // The pending request fetches as many pages as the query holds, one after another.
          dispatch(fillFromCache(query, 1));
        } else if (previousData !== undefined && result.data !== previousData) {
          dispatch(saveUpdate(key, result.data));
        }
      }
    },
  });
  return listener.middleware;
}

function saveResult(
  query: CachedQuery,
  data: unknown,
  fetchedAt: number,
  inaccessibleIds: Set<string>,
): AppThunk {
  return (dispatch, getState) => {
    const { key, endpointName, argument, policy } = query;
    let entries = selectCacheEntries(getState());
    const previousData = entries.find((entry) => entry.key === key)?.data;
    if (data === previousData || [...inaccessibleIds].some((id) => isQueryAbout(key, id))) return;

    if (policy.definesAccess) {
      const ids = getRecordIds(data);
      const missingIds = getRecordIds(previousData).filter((id) => !ids.includes(id));
      if (missingIds.length > 0) entries = removeRecords(entries, missingIds);
      for (const id of missingIds) inaccessibleIds.add(id);
      for (const id of ids) inaccessibleIds.delete(id);
    }

    // A policy is looked up by endpoint name, so its argument type is unknown here.
    const priority =
      typeof policy.priority === "function" ? policy.priority(argument as never) : policy.priority;
    dispatch(
      cacheEntriesChanged(addEntry(entries, { key, endpointName, data, priority, fetchedAt })),
    );
  };
}

/** Saves a change to data that came from the cache, which the next fill would otherwise revert. */
function saveUpdate(key: string, updatedData: unknown): AppThunk {
  return (dispatch, getState) => {
    const entries = selectCacheEntries(getState());
    const cachedEntry = entries.find((entry) => entry.key === key);
    if (!cachedEntry) return;

    const data = replaceFirstPages(cachedEntry.data, updatedData);
    dispatch(cacheEntriesChanged(addEntry(entries, { ...cachedEntry, data })));
  };
}

function getRecordIds(data: unknown): string[] {
  return getRecords(data).flatMap((record) => record.id ?? []);
}

function fillFromCache(query: CachedQuery, maxPageCount: number): AppThunk {
  return (dispatch, getState) => {
    const data = findCachedData(getState(), query.key, query.policy);
    if (data === undefined) return;

    const value = isPagedData(data) ? takePages(data, maxPageCount) : data;
    // The type of `baseApi` lists none of the endpoints that features inject.
    const entry = { endpointName: query.endpointName, arg: query.argument, value } as never;
    dispatch(baseApi.util.upsertQueryEntries([entry], { keepRequestState: true }));
  };
}
