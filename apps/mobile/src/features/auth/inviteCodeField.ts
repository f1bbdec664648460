import TicketIcon from "lucide-react-native/icons/ticket";

export const INVITE_CODE_FIELD = {
  name: "inviteCode",
  label: "Invite code",
  placeholder: "8 letters and numbers",
  icon: TicketIcon,
  autoCapitalize: "characters",
  autoComplete: "off",
  autoCorrect: false,
} as const;
