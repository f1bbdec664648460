import type { MessageNoticeSource } from "../../../api/schema";
import type { SourcePresentation } from "./SourcePresentation";

export function presentMessage(source: MessageNoticeSource): SourcePresentation {
  if (source.deleted) return { detail: "This message was deleted" };
  return {
    detail: [source.roomName, source.excerpt].filter(Boolean).join(" · "),
    openSource: (navigation) =>
      navigation.navigate("Room", { roomId: source.roomId }, { pop: true }),
  };
}
