import { fieldLimits } from "../../api/fieldLimits";
import { buildRequiredTextRules } from "../../lib/validation";

export const GROUP_NAME_FIELD = {
  name: "name",
  autoCapitalize: "sentences",
  rules: buildRequiredTextRules(fieldLimits.CreateGroupRequest.name, "Enter a name."),
} as const;
