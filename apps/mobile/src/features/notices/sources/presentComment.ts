import type { CommentNoticeSource } from "../../../api/schema";
import type { SourcePresentation } from "./SourcePresentation";

export function presentComment(source: CommentNoticeSource, commentId: string): SourcePresentation {
  if (source.deleted) return { detail: "This comment was removed" };
  return {
    detail: `${source.postTitle} · ${source.excerpt}`,
    openSource: (navigation) =>
      navigation.navigate("PostDetail", { postId: source.postId, commentId }),
  };
}
