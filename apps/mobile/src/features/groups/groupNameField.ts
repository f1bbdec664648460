import { fieldLimits } from "../../api/fieldLimits";
import { validateRequiredText } from "../../lib/validation";

export const GROUP_NAME_FIELD = {
  name: "name",
  autoCapitalize: "sentences",
  rules: {
    validate: (name: string) =>
      validateRequiredText(name, fieldLimits.CreateGroupRequest.name, "Enter a name."),
  },
} as const;
