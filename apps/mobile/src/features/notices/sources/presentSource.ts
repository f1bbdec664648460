import type { NoticeResponse } from "../../../api/schema";
import { presentComment } from "./presentComment";
import { presentHelpDecision, presentHelpRequest } from "./presentHelp";
import { presentMessage } from "./presentMessage";
import { presentPost } from "./presentPost";
import { presentReport } from "./presentReport";
import type { SourcePresentation } from "./SourcePresentation";

export function presentSource({ source, refId, type }: NoticeResponse): SourcePresentation {
  if (!source) return { detail: "This is no longer available to you" };

  switch (source.kind) {
    case "comment":
      return presentComment(source, refId);
    case "message":
      return presentMessage(source);
    case "help":
      return type === "help_request" ? presentHelpRequest(source) : presentHelpDecision(source);
    case "post":
      return presentPost(source, type);
    case "report":
      return presentReport(source);
  }
}
