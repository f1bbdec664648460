import { useNavigation } from "@react-navigation/native";
import CheckIcon from "lucide-react-native/icons/check";

import { usePageItems } from "../../api/pagination";
import { EmptyView } from "../../components/EmptyView";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { OfflineBanner } from "../connectivity/OfflineBanner";
import { useUnconfirmedPosts } from "../posts/localConfirmations";
import { PinnedPostCard } from "../posts/PinnedPostCard";
import { useListUnconfirmedPostsInfiniteQuery } from "./confirmationsApi";

export function ToConfirmScreen() {
  const navigation = useNavigation();
  const postsQuery = useListUnconfirmedPostsInfiniteQuery();
  const posts = useUnconfirmedPosts(usePageItems(postsQuery));

  return (
    <Screen
      header={<ScreenHeader title="To confirm" subtitle="All your groups, soonest due first" />}
    >
      <OfflineBanner />
      <QueryList
        query={postsQuery}
        items={posts}
        renderItem={({ item }) => <PinnedPostCard post={item} detail={item.groupName} />}
        emptyView={
          <EmptyView
            icon={CheckIcon}
            title="You're all caught up"
            message="Posts that need your confirmation will wait for you here."
            action={{ label: "Back to Home", onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
