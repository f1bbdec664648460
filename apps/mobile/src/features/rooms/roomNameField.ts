import { fieldLimits } from "../../api/fieldLimits";
import { validateTextLength } from "../../lib/validation";

export const ROOM_NAME_FIELD = {
  name: "name",
  label: "Room name (optional)",
  placeholder: "Such as Weekend crew",
  autoCapitalize: "sentences",
  rules: {
    validate: (name: string) => validateTextLength(name, fieldLimits.CreateRoomRequest.name),
  },
} as const;
