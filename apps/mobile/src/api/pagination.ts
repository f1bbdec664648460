import { useMemo } from "react";

import { getReadableData, type QueryResult } from "./getReadableData";

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Null requests the first page. */
export type Cursor = string | null;

/** The `infiniteQueryOptions` of every paginated endpoint. */
export const cursorPagination = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

/** Flattens the loaded pages of an infinite query. Undefined until the first page arrives. */
export function usePageItems<Item>(
  query: QueryResult<{ pages: Page<Item>[] }>,
): Item[] | undefined {
  const pages = getReadableData(query)?.pages;
  return useMemo(() => pages?.flatMap((page) => page.items), [pages]);
}

/** Mutates `pages` so that they start with `newItem`, unless they already contain it. */
export function prependItem<Item extends { id: string }>(pages: Page<Item>[], newItem: Item): void {
  const isListed = pages.some((page) => page.items.some(({ id }) => id === newItem.id));
  if (!isListed) pages[0]?.items.unshift(newItem);
}
