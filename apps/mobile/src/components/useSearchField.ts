import { useState } from "react";
import { useDebounce } from "use-debounce";

export const SEARCH_DEBOUNCE_MS = 200;

/** Holds the text of a field that searches on the server. `searchText` follows it, debounced. */
export function useSearchField(maxLength: number) {
  const [value, onChangeText] = useState("");
  const [searchText] = useDebounce(value.trim(), SEARCH_DEBOUNCE_MS);
  return {
    searchText,
    inputProps: { value, onChangeText, maxLength },
    clearSearch: () => onChangeText(""),
  };
}
