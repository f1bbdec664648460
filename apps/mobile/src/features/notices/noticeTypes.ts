import type { LucideIcon } from "lucide-react-native";
import AtSignIcon from "lucide-react-native/icons/at-sign";
import BellRingIcon from "lucide-react-native/icons/bell-ring";
import CircleCheckBigIcon from "lucide-react-native/icons/circle-check-big";
import ClipboardCheckIcon from "lucide-react-native/icons/clipboard-check";
import HandshakeIcon from "lucide-react-native/icons/handshake";
import MegaphoneIcon from "lucide-react-native/icons/megaphone";
import MessageSquareIcon from "lucide-react-native/icons/message-square";

import type { NoticeResponse, NoticeType } from "../../api/schema";
import type { ToneName } from "../../theme/themes";

/** A sentence with one part in bold. */
export interface Headline {
  prefix?: string;
  emphasis: string;
  suffix?: string;
}

export const NOTICE_ICONS: Record<NoticeType, { icon: LucideIcon; tone: ToneName }> = {
  broadcast: { icon: MegaphoneIcon, tone: "violet" },
  comment: { icon: MessageSquareIcon, tone: "slate" },
  confirm_request: { icon: CircleCheckBigIcon, tone: "green" },
  help_decision: { icon: HandshakeIcon, tone: "orange" },
  help_request: { icon: HandshakeIcon, tone: "orange" },
  mention: { icon: AtSignIcon, tone: "blue" },
  reminder: { icon: BellRingIcon, tone: "warning" },
  report_delivered: { icon: ClipboardCheckIcon, tone: "teal" },
};

/** The headline of a notice whose source supplies none. It needs nothing from the source. */
export function getDefaultHeadline({ type, actor }: NoticeResponse): Headline {
  const actorName = actor?.displayName ?? "Someone";
  const headlines: Record<NoticeType, Headline> = {
    broadcast: { emphasis: "Headquarters", suffix: " posted an update" },
    comment: { emphasis: actorName, suffix: " commented" },
    confirm_request: { emphasis: actorName, suffix: " asks you to confirm" },
    help_decision: { emphasis: actorName, suffix: " answered your request to help" },
    help_request: { emphasis: actorName, suffix: " asks to help at your store" },
    mention: { emphasis: actorName, suffix: " mentioned you" },
    reminder: { emphasis: actorName, suffix: " sent you a reminder" },
    report_delivered: { prefix: "A ", emphasis: "mystery-shopper report", suffix: " arrived" },
  };
  return headlines[type];
}
