import type { NoticeType, PostNoticeSource } from "../../../api/schema";
import type { SourcePresentation } from "./SourcePresentation";

const ALL_STORES_HEADLINE = { emphasis: "Headquarters", suffix: " posted to all stores" };

export function presentPost(
  { postId, title, toAllStores, deleted }: PostNoticeSource,
  type: NoticeType,
): SourcePresentation {
  if (deleted) return { detail: "This post was removed" };
  return {
    headline: type === "broadcast" && toAllStores ? ALL_STORES_HEADLINE : undefined,
    detail: title,
    openSource: (navigation) => navigation.navigate("PostDetail", { postId }),
  };
}
