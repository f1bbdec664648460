import { isNotFoundError } from "./apiError";

export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
}

/** RTK Query keeps the last data after an error, but after a 404 the user has lost access to it. */
export function getReadableData<Data>(query: QueryResult<Data>): Data | undefined {
  return isNotFoundError(query.error) ? undefined : query.currentData;
}
