import { fieldLimits } from "../../api/fieldLimits";
import { useSearchField } from "../../components/useSearchField";

export const MAX_NAME_SEARCH_LENGTH = fieldLimits.CreateGroupRequest.name.maxLength;

/** Holds the text of a field that searches people or groups. */
export function useNameSearch() {
  return useSearchField(MAX_NAME_SEARCH_LENGTH);
}
