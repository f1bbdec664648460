import { useNavigation } from "@react-navigation/native";

import { Touchable } from "../../components/Touchable";
import { spacing } from "../../theme/tokens";
import { useGetCurrentUserQuery } from "../auth/authApi";
import type { QueueItem } from "../sendQueue/queueItem";
import { QueueStatusText } from "../sendQueue/QueueStatusText";
import { CommentLayout } from "./CommentLayout";

/** An unsent comment. The Outbox retries, edits or discards it. */
export function QueuedCommentRow({ item }: { item: QueueItem<"comment"> }) {
  const navigation = useNavigation();
  const { data: author } = useGetCurrentUserQuery();
  const openOutbox = () => navigation.navigate("Outbox");
  if (!author) return null;

  const { text, createdAt, payload } = item;
  return (
    <CommentLayout
      comment={{ author, text, createdAt, mentions: payload.mentions }}
      textColor="onSurfaceMuted"
      onOpenMenu={openOutbox}
    >
      <Touchable accessibilityHint="Opens the Outbox" hitSlop={spacing.lg} onPress={openOutbox}>
        <QueueStatusText item={item} />
      </Touchable>
    </CommentLayout>
  );
}
