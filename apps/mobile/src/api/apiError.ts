import { isAxiosError } from "axios";

import type { ErrorResponse } from "./schema";

export interface ApiError extends ErrorResponse {
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
}

const UNREACHABLE_ERROR: ErrorResponse = {
  code: "unreachable",
  message: "We can't reach Kairan. Check your connection and try again.",
  field: null,
};

export function convertToApiError(error: unknown): ApiError {
  const response = isAxiosError<ErrorResponse | undefined>(error) ? error.response : undefined;
  // A proxy's error page has a status but no `ErrorResponse` body.
  const body = response?.data?.code ? response.data : UNREACHABLE_ERROR;
  return { ...body, status: response?.status ?? null };
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === "object" && error !== null && "status" in error && "field" in error;
}

export function isNotFoundError(error: unknown): boolean {
  return isApiError(error) && error.code === "not_found";
}

export function isForbiddenError(error: unknown): boolean {
  return isApiError(error) && error.code === "forbidden";
}

export function getErrorMessage(error: unknown): string {
  return isApiError(error) ? error.message : "Something went wrong. Try again.";
}
