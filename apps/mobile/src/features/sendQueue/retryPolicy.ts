import type { ApiError } from "../../api/apiError";

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
const UNCOUNTED_RETRY_DELAY_MS = 20_000;

const REQUEST_TIMEOUT_STATUS = 408;
// An unrefreshed token and a rate limit do not depend on the item's content.
const UNCOUNTED_STATUSES: ApiError["status"][] = [401, 429];

/** Whether `error` delays an item without incrementing its `failureCount`. */
export function isUncountedError(error: ApiError): boolean {
  return UNCOUNTED_STATUSES.includes(error.status);
}

/** Whether the server would refuse the same request again. */
export function isPermanentError(error: ApiError): boolean {
  const { status } = error;
  const isClientError = status !== null && status >= 400 && status < 500;
  return isClientError && status !== REQUEST_TIMEOUT_STATUS && !isUncountedError(error);
}

export function getRetryDelayMs(error: ApiError, previousFailureCount: number): number {
  if (isUncountedError(error)) return UNCOUNTED_RETRY_DELAY_MS;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** previousFailureCount, MAX_RETRY_DELAY_MS);
}
