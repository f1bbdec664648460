import { useNavigation } from "@react-navigation/native";
import MegaphoneIcon from "lucide-react-native/icons/megaphone";

import type { BroadcastSummary } from "../../api/schema";
import { TileRow, type TileRowProps } from "../../components/TileRow";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { DueTime } from "../posts/DueTime";
import { ProgressLine } from "../posts/ProgressLine";
import type { QueueItem } from "../sendQueue/queueItem";
import { QueueStatusText } from "../sendQueue/QueueStatusText";
import { describeBroadcast, isBroadcastOpen } from "./broadcastRules";

export function BroadcastRow({ broadcast }: { broadcast: BroadcastSummary }) {
  const navigation = useNavigation();
  const { id: broadcastId, post, progress } = broadcast;

  return (
    <RowLayout
      title={post.title}
      subtitle={describeBroadcast(broadcast)}
      onPress={() => navigation.navigate("BroadcastReport", { broadcastId })}
    >
      {post.requiresConfirm && <ProgressLine progress={progress} />}
      {isBroadcastOpen(broadcast) && post.confirmDueAt && <DueTime dueAt={post.confirmDueAt} />}
    </RowLayout>
  );
}

export function QueuedBroadcastRow({ item }: { item: QueueItem<"post"> }) {
  const navigation = useNavigation();
  return (
    <RowLayout
      title={item.payload.title}
      subtitle={item.label}
      onPress={() => navigation.navigate("Outbox")}
    >
      <QueueStatusText item={item} />
    </RowLayout>
  );
}

function RowLayout(props: Omit<TileRowProps, "icon" | "tone">) {
  const styles = useStyles();
  return (
    <TileRow
      {...props}
      icon={MegaphoneIcon}
      tone="violet"
      maxTitleLineCount={3}
      style={styles.row}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingVertical: spacing.lg, borderBottomWidth: 1, borderColor: colors.outline },
}));
