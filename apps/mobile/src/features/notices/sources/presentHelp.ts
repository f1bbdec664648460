import type { HelpNoticeSource } from "../../../api/schema";
import { formatDay } from "../../../lib/dates";
import { openGroup } from "../../groups/useOpenGroup";
import type { SourcePresentation } from "./SourcePresentation";

const STATUS_NAMES = {
  pending: "Waiting for an answer",
  active: "Approved",
  declined: "Declined",
  ended: "Ended",
};

export function presentHelpRequest({ groupName, status }: HelpNoticeSource): SourcePresentation {
  return {
    detail: `${groupName} · ${STATUS_NAMES[status]}`,
    openSource: (navigation) => navigation.navigate("HelpApprovals"),
  };
}

export function presentHelpDecision(source: HelpNoticeSource): SourcePresentation {
  const { groupId, groupName, status, expiresAt } = source;
  if (status !== "active" || !expiresAt) {
    return {
      detail: `${groupName} · ${STATUS_NAMES[status]}`,
      openSource: (navigation) => navigation.navigate("JoinHelpStore"),
    };
  }
  return {
    headline: { prefix: "You can now help at ", emphasis: groupName },
    detail: `Until ${formatDay(expiresAt)}`,
    openSource: (navigation, dispatch) => openGroup(navigation, dispatch, groupId),
  };
}
