import type { ApiError } from "../../api/apiError";

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;
const DEFERRAL_DELAY_MS = 20_000;

const REQUEST_TIMEOUT_STATUS = 408;
// An unrefreshed token and a rate limit say nothing about the item.
const DEFERRAL_STATUSES: ApiError["status"][] = [401, 429];

/** Whether `error` postpones an item without using up an attempt. */
export function isDeferral(error: ApiError): boolean {
  return DEFERRAL_STATUSES.includes(error.status);
}

/** Whether the server would refuse the same request again. */
export function isRefusal(error: ApiError): boolean {
  const { status } = error;
  const isClientError = status !== null && status >= 400 && status < 500;
  return isClientError && status !== REQUEST_TIMEOUT_STATUS && !isDeferral(error);
}

export function getRetryDelayMs(error: ApiError, previousFailureCount: number): number {
  if (isDeferral(error)) return DEFERRAL_DELAY_MS;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** previousFailureCount, MAX_RETRY_DELAY_MS);
}
