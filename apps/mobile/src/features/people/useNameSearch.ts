import { useState } from "react";
import { useDebounce } from "use-debounce";

import { fieldLimits } from "../../api/fieldLimits";

const DEBOUNCE_DELAY_MS = 200;

/** Holds the text of a field that searches people or groups. `searchText` follows it, debounced. */
export function useNameSearch() {
  const [value, onChangeText] = useState("");
  const [searchText] = useDebounce(value.trim(), DEBOUNCE_DELAY_MS);
  const { maxLength } = fieldLimits.CreateGroupRequest.name;
  return {
    searchText,
    inputProps: { value, onChangeText, maxLength },
    clearSearch: () => onChangeText(""),
  };
}
