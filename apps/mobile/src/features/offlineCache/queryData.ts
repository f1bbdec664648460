import type { InfiniteData } from "@reduxjs/toolkit/query";

import type { Page } from "../../api/pagination";

/** The fields by which the cache relates the items of different lists. */
export interface ListRecord {
  id?: string;
  groupId?: string;
}

type PagedData = InfiniteData<Page<ListRecord>, unknown>;

export function isPagedData(data: unknown): data is PagedData {
  return typeof data === "object" && data !== null && "pages" in data;
}

/** The items of a plain or paginated list. Empty for any other data. */
export function getRecords(data: unknown): ListRecord[] {
  if (isPagedData(data)) return data.pages.flatMap((page) => page.items);
  return Array.isArray(data) ? data : [];
}

export function filterRecords(data: unknown, isKept: (record: ListRecord) => boolean): unknown {
  if (Array.isArray(data)) return data.filter(isKept);
  if (!isPagedData(data)) return data;
  const pages = data.pages.map((page) => ({ ...page, items: page.items.filter(isKept) }));
  return { ...data, pages };
}

export function takePages({ pages, pageParams }: PagedData, pageCount: number): PagedData {
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}

/** Returns `newData`, followed by any further pages that `data` has. */
export function replaceFirstPages(data: unknown, newData: unknown): unknown {
  if (!isPagedData(data) || !isPagedData(newData)) return newData;
  const pageCount = newData.pages.length;
  return {
    pages: [...newData.pages, ...data.pages.slice(pageCount)],
    pageParams: [...newData.pageParams, ...data.pageParams.slice(pageCount)],
  };
}
