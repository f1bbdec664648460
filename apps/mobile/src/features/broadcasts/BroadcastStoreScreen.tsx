import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import MessageSquareIcon from "lucide-react-native/icons/message-square";
import { StyleSheet, View } from "react-native";

import { getReadableData } from "../../api/getReadableData";
import type { PostResponse } from "../../api/schema";
import { BottomBar } from "../../components/BottomBar";
import { Card } from "../../components/Card";
import { MenuRow } from "../../components/MenuRow";
import { QueryFallback } from "../../components/QueryFallback";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScrollContent } from "../../components/ScrollContent";
import { formatCount } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import { ConfirmationSection } from "../confirmations/ConfirmationSection";
import { RemindControls } from "../confirmations/RemindControls";
import { OfflineBanner } from "../connectivity/OfflineBanner";
import { countPendingMembers } from "../posts/confirmationRules";
import { useGetPostQuery } from "../posts/postsApi";
import { RemovedPostView } from "../posts/RemovedPostView";

/** Who in one store has confirmed its copy of a broadcast. */
export function BroadcastStoreScreen({ route }: StaticScreenProps<{ postId: string }>) {
  const postQuery = useGetPostQuery(route.params, { refetchOnMountOrArgChange: true });
  const post = getReadableData(postQuery);

  return (
    <Screen header={<ScreenHeader title={post?.groupName ?? "Store"} subtitle={post?.title} />}>
      <OfflineBanner text="Offline – showing the saved report" />
      {post ? <StoreConfirmations post={post} /> : <QueryFallback query={postQuery} />}
    </Screen>
  );
}

function StoreConfirmations({ post }: { post: PostResponse }) {
  const navigation = useNavigation();
  if (post.deleted) return <RemovedPostView />;

  return (
    <>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.margins}>
          <Card>
            <MenuRow
              icon={MessageSquareIcon}
              title="Open the post"
              value={post.commentCount > 0 ? formatCount(post.commentCount, "comment") : undefined}
              onPress={() => navigation.navigate("PostDetail", { postId: post.id })}
            />
          </Card>
        </View>
        <ConfirmationSection post={post} />
      </ScrollContent>
      {countPendingMembers(post) > 0 && (
        <BottomBar>
          <RemindControls postId={post.id} />
        </BottomBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0 },
  margins: { paddingHorizontal: spacing.lg },
});
