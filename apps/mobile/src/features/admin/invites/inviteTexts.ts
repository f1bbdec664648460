import { createURL } from "expo-linking";

import type { InviteResponse } from "../../../api/schema";
import { formatCode } from "../../../lib/codes";
import { formatCount } from "../../../lib/text";

/** The link that opens sign-in with the invite's code filled in. */
export function buildInviteLink(invite: InviteResponse): string {
  return createURL(`invite/${invite.code}`);
}

export function buildInviteMessage(invite: InviteResponse): string {
  return [
    `Join ${invite.groupName} on Kairan with the invite code ${formatCode(invite.code)}.`,
    `If you have the app, open ${buildInviteLink(invite)}`,
  ].join("\n");
}

export function describeUsesLeft(invite: InviteResponse): string {
  return `${formatCount(invite.usesLeft, "use")} left`;
}
