import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";

import { getReadableData } from "../../api/getReadableData";
import { QueryFallback } from "../../components/QueryFallback";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { OfflineBanner } from "../connectivity/OfflineBanner";
import { useGetPostQuery } from "../posts/postsApi";
import { PostDetail } from "./PostDetail";
import { PostMenuButton } from "./PostMenuButton";

// Beyond this scroll offset, the header takes over the title of the post.
const TITLE_SCROLL_OFFSET = 64;

type PostDetailParams = {
  postId: string;
  /** Scrolls to this comment. */
  commentId?: string;
};

export function PostDetailScreen({ route }: StaticScreenProps<PostDetailParams>) {
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  const postQuery = useGetPostQuery({ postId: route.params.postId });
  const post = getReadableData(postQuery);

  return (
    <Screen
      header={
        <ScreenHeader
          title={isTitleHidden && post?.title ? post.title : "Post"}
          subtitle={post?.groupName}
          action={post && <PostMenuButton post={post} />}
        />
      }
    >
      <OfflineBanner />
      {post ? (
        <PostDetail
          post={post}
          targetCommentId={route.params.commentId}
          onScroll={(event) =>
            setIsTitleHidden(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
          }
        />
      ) : (
        <QueryFallback query={postQuery} />
      )}
    </Screen>
  );
}
