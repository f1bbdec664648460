import { useNavigation } from "@react-navigation/native";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";

import { getErrorMessage, isApiError } from "../api/apiError";
import { showToast } from "./toast";

/** Returns a function that shows an error beside the field it names, or as the `root` error. */
export function useServerError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
): (error: unknown) => void {
  const navigation = useNavigation();
  const isFormField = (name: string): name is FieldPath<Values> => name in form.getValues();

  return (error) => {
    const message = getErrorMessage(error);
    // The user may have closed the form during the request.
    if (!navigation.isFocused()) return showToast("error", message);
    const field = isApiError(error) ? error.field : null;
    form.setError(field && isFormField(field) ? field : "root", { message });
  };
}
