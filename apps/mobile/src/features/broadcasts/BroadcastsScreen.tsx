import { useNavigation } from "@react-navigation/native";
import MegaphoneIcon from "lucide-react-native/icons/megaphone";
import PlusIcon from "lucide-react-native/icons/plus";

import { usePageItems } from "../../api/pagination";
import { EmptyView } from "../../components/EmptyView";
import { FloatingButton } from "../../components/FloatingButton";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { useGetCurrentUserQuery } from "../auth/authApi";
import { OfflineBanner } from "../connectivity/OfflineBanner";
import { useQueueItems } from "../sendQueue/useQueueItems";
import { BroadcastRow, QueuedBroadcastRow } from "./BroadcastRow";
import { useListBroadcastsInfiniteQuery } from "./broadcastsApi";

export function BroadcastsScreen() {
  const navigation = useNavigation();
  const { data: user } = useGetCurrentUserQuery();
  const broadcastsQuery = useListBroadcastsInfiniteQuery();
  const broadcasts = usePageItems(broadcastsQuery);
  // After a lost response, the server lists a broadcast that is still queued.
  const queuedItems = useQueueItems("post").filter(
    (item) =>
      item.payload.broadcastTarget && !broadcasts?.some(({ post }) => post.clientId === item.id),
  );
  const items =
    queuedItems.length > 0 ? [...queuedItems.reverse(), ...(broadcasts ?? [])] : broadcasts;
  const writeAction = user && {
    label: "New broadcast",
    onPress: () =>
      navigation.navigate("NewPost", { groupId: user.homeStoreId, broadcastTarget: "allStores" }),
  };

  return (
    <Screen header={<ScreenHeader title="Broadcasts" subtitle={user?.orgName} />}>
      <OfflineBanner />
      <QueryList
        query={broadcastsQuery}
        items={items}
        renderItem={({ item }) =>
          "post" in item ? <BroadcastRow broadcast={item} /> : <QueuedBroadcastRow item={item} />
        }
        emptyView={
          <EmptyView
            icon={MegaphoneIcon}
            title="No broadcasts yet"
            message="Send one post to every store, and see here who has confirmed it."
            action={writeAction}
          />
        }
      />
      {writeAction && items?.length !== 0 && (
        <FloatingButton icon={PlusIcon} showsLabel {...writeAction} />
      )}
    </Screen>
  );
}
