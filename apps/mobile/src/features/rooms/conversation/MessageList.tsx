import ArrowDownIcon from "lucide-react-native/icons/arrow-down";
import MessageIcon from "lucide-react-native/icons/message-circle";
import { type RefObject, useMemo } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useSelector } from "react-redux";

import type { MessageResponse } from "../../../api/schema";
import { Button } from "../../../components/Button";
import { EmptyView } from "../../../components/EmptyView";
import { FloatingButton } from "../../../components/FloatingButton";
import { spacing } from "../../../theme/tokens";
import { selectCurrentUserId } from "../../auth/authSlice";
import type { QueueItem } from "../../sendQueue/queueItem";
import { listMessages, type MessageHistory } from "../messageHistory";
import { buildTimeline } from "./timeline";
import { TimelineRow } from "./TimelineRow";
import { useOlderMessages } from "./useOlderMessages";
import { useTimelineScrolling } from "./useTimelineScrolling";

interface MessageListProps {
  listRef: RefObject<FlatList | null>;
  roomId: string;
  history: MessageHistory;
  queueItems: QueueItem<"message">[];
  readSequenceNumber: number;
  onOpenMenu: (message: MessageResponse) => void;
}

/** Inverted, so that neither older messages nor the keyboard move the rows on screen. */
export function MessageList({
  listRef,
  roomId,
  history,
  queueItems,
  readSequenceNumber,
  onOpenMenu,
}: MessageListProps) {
  const currentUserId = useSelector(selectCurrentUserId);
  const items = useMemo(() => {
    const messages = listMessages(history);
    return buildTimeline({ messages, queueItems, currentUserId, readSequenceNumber }).reverse();
  }, [history, queueItems, currentUserId, readSequenceNumber]);
  const { hasOlderMessages, hasFailed, loadOlderMessages } = useOlderMessages(roomId, history);
  const { listProps, isFarFromLatest, scrollToLatest } = useTimelineScrolling(listRef, items);

  if (items.length === 0) {
    return (
      <EmptyView
        icon={MessageIcon}
        title="Say hello"
        message="Only the people in this room can see what you write here."
      />
    );
  }

  const olderMessagesStatus = (
    <View style={styles.status}>
      {hasFailed ? (
        <Button
          label="Load earlier messages"
          variant="secondary"
          size="small"
          onPress={loadOlderMessages}
        />
      ) : (
        <ActivityIndicator aria-label="Loading earlier messages" />
      )}
    </View>
  );

  return (
    <>
      <FlatList
        {...listProps}
        ref={listRef}
        aria-label="Messages"
        inverted
        data={items}
        renderItem={({ item }) => <TimelineRow item={item} onOpenMenu={onOpenMenu} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onEndReached={loadOlderMessages}
        ListFooterComponent={hasOlderMessages ? olderMessagesStatus : null}
        contentContainerStyle={styles.content}
      />
      {isFarFromLatest && (
        <FloatingButton icon={ArrowDownIcon} label="Jump to latest" onPress={scrollToLatest} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "flex-end", paddingTop: spacing.md },
  status: { minHeight: 68, alignItems: "center", justifyContent: "center" },
});
