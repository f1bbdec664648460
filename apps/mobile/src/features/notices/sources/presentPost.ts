import type { PostNoticeSource } from "../../../api/schema";
import type { SourcePresentation } from "./SourcePresentation";

export function presentPost({ postId, title, deleted }: PostNoticeSource): SourcePresentation {
  if (deleted) return { detail: "This post was removed" };
  return {
    detail: title,
    openSource: (navigation) => navigation.navigate("PostDetail", { postId }),
  };
}
