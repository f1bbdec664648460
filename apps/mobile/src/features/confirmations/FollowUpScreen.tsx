import { useNavigation } from "@react-navigation/native";
import CheckCheckIcon from "lucide-react-native/icons/check-check";

import { usePageItems } from "../../api/pagination";
import { EmptyView } from "../../components/EmptyView";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { OfflineBanner } from "../connectivity/OfflineBanner";
import { useListFollowUpPostsInfiniteQuery } from "./followUpApi";
import { FollowUpRow } from "./FollowUpRow";

export function FollowUpScreen() {
  const navigation = useNavigation();
  const postsQuery = useListFollowUpPostsInfiniteQuery();
  const posts = usePageItems(postsQuery);

  return (
    <Screen header={<ScreenHeader title="Follow up" subtitle="Waiting on people, overdue first" />}>
      <OfflineBanner />
      <QueryList
        query={postsQuery}
        items={posts}
        renderItem={({ item }) => <FollowUpRow post={item} />}
        emptyView={
          <EmptyView
            icon={CheckCheckIcon}
            title="Everyone is up to date"
            message="Posts that someone hasn't confirmed yet will wait for you here."
            action={{ label: "Back to Home", onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
