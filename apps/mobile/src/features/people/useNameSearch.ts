import { fieldLimits } from "../../api/fieldLimits";
import { useSearchField } from "../../components/useSearchField";

/** Holds the text of a field that searches people or groups. */
export function useNameSearch() {
  return useSearchField(fieldLimits.CreateGroupRequest.name.maxLength);
}
