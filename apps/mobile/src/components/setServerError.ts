import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import { getErrorMessage, isApiError } from "../api/apiError";

/** Shows `error` beside the field that it names, or as the form's `root` error. */
export function setServerError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  const isFormField = (name: string): name is FieldPath<Values> => name in form.getValues();
  const field = isApiError(error) ? error.field : null;
  form.setError(field && isFormField(field) ? field : "root", { message: getErrorMessage(error) });
}
