import { useNavigation } from "@react-navigation/native";
import PencilLineIcon from "lucide-react-native/icons/pencil-line";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { JoinedGroup } from "../../api/schema";
import { EmptyView } from "../../components/EmptyView";
import { FloatingButton } from "../../components/FloatingButton";
import { LabeledDivider } from "../../components/LabeledDivider";
import { QueryFallback } from "../../components/QueryFallback";
import { QueryList } from "../../components/QueryList";
import { ShowMoreButton } from "../../components/ShowMoreButton";
import { formatNumber } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import { useGetAdminOverviewQuery } from "../admin/adminApi";
import { isSetupIncomplete, SetupCallout } from "../admin/SetupCallout";
import { PinnedPostCard } from "../posts/PinnedPostCard";
import { PostRow } from "../posts/PostRow";
import { QueuedPostRow } from "./QueuedPostRow";
import { ShortcutCards } from "./ShortcutCards";
import { type FeedItem, useFeed } from "./useFeed";

export function GroupFeed({ group }: { group: JoinedGroup }) {
  const navigation = useNavigation();
  const { query, items, showMorePinnedPosts } = useFeed(group.id);
  const { data: overview } = useGetAdminOverviewQuery(undefined, { skip: group.type !== "hq" });
  const needsSetup = overview && isSetupIncomplete(overview);
  const hasLoadError = !items && !!query.error;
  const writeAction = {
    label: "Write a post",
    onPress: () => navigation.navigate("NewPost", { groupId: group.id }),
  };

  function renderItem({ item }: { item: FeedItem }): ReactElement {
    switch (item.type) {
      case "pinnedPost":
        return <PinnedPostCard post={item.post} />;
      case "hiddenPinnedPosts":
        return (
          <ShowMoreButton
            label={`${formatNumber(item.count)} more to confirm`}
            color="warning"
            onPress={showMorePinnedPosts}
          />
        );
      case "queuedPost":
        return <QueuedPostRow item={item.queueItem} />;
      case "divider":
        return <LabeledDivider text={item.text} color={item.color} />;
      case "post":
        return <PostRow post={item.post} />;
    }
  }

  return (
    <>
      <QueryList
        query={query}
        // An empty list keeps the shortcut cards mounted above the loading and error states.
        items={items ?? []}
        renderItem={renderItem}
        getItemType={(item) => item.type}
        ListHeaderComponent={
          <>
            <ShortcutCards />
            {needsSetup && <SetupCallout style={styles.setupCallout} />}
          </>
        }
        emptyView={
          items ? (
            <EmptyView
              icon={PencilLineIcon}
              title="No posts yet – share the first update"
              message="Posts stay here, so the next shift can catch up in their own time."
              action={{ ...writeAction, variant: needsSetup ? "secondary" : "primary" }}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
      {items?.length !== 0 && (
        <FloatingButton
          icon={PencilLineIcon}
          variant={hasLoadError ? "tonal" : "primary"}
          {...writeAction}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  setupCallout: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
