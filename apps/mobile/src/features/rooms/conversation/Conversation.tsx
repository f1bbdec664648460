import { useRef, useState } from "react";
import { type FlatList, StyleSheet, View } from "react-native";

import type { MessageResponse, RoomResponse } from "../../../api/schema";
import { QueryFallback } from "../../../components/QueryFallback";
import { SectionFallback } from "../../../components/SectionFallback";
import { useQueueItems } from "../../sendQueue/useQueueItems";
import type { MessageHistory } from "../messageHistory";
import { useGetMessageHistoryQuery } from "../messagesApi";
import { DeleteMessageSheet } from "./DeleteMessageSheet";
import { MessageComposer } from "./MessageComposer";
import { MessageList } from "./MessageList";
import { MessageMenu } from "./MessageMenu";
import { useMarkRoomRead } from "./useMarkRoomRead";
import { useReplyTarget } from "./useReplyTarget";

const EMPTY_HISTORY: MessageHistory = {
  pages: [{ items: [], nextCursor: null, lastSequenceNumber: 0 }],
  pageParams: [null],
};

export function Conversation({ room }: { room: RoomResponse }) {
  const historyQuery = useGetMessageHistoryQuery(room.id);
  const history = historyQuery.currentData;
  const queueItems = useQueueItems("message", room.id);
  const hasQueuedMessages = queueItems.length > 0;
  const listRef = useRef<FlatList>(null);
  // The divider keeps its initial position while the read marker advances.
  const [initialReadSequenceNumber] = useState(room.readSequenceNumber);
  const [menuMessage, setMenuMessage] = useState<MessageResponse | null>(null);
  const [messageToDelete, setMessageToDelete] = useState<MessageResponse | null>(null);
  const { replyTo, setReplyTo } = useReplyTarget(room.id, history);
  useMarkRoomRead(room, history);

  return (
    <>
      <View style={styles.messages}>
        {!history && hasQueuedMessages && (
          <SectionFallback query={historyQuery} contentName="earlier messages" />
        )}
        {history || hasQueuedMessages ? (
          <MessageList
            listRef={listRef}
            roomId={room.id}
            history={history ?? EMPTY_HISTORY}
            queueItems={queueItems}
            readSequenceNumber={initialReadSequenceNumber}
            onOpenMenu={setMenuMessage}
          />
        ) : (
          <QueryFallback query={historyQuery} />
        )}
      </View>
      <MessageComposer
        room={room}
        replyTo={replyTo}
        onClearReply={() => setReplyTo(null)}
        onSend={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
      />
      {menuMessage && (
        <MessageMenu
          message={menuMessage}
          onReply={() => setReplyTo(menuMessage)}
          onDelete={() => setMessageToDelete(menuMessage)}
          onClose={() => setMenuMessage(null)}
        />
      )}
      {messageToDelete && (
        <DeleteMessageSheet message={messageToDelete} onClose={() => setMessageToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  messages: { flex: 1, overflow: "hidden" },
});
