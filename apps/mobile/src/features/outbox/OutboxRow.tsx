import type { LucideIcon } from "lucide-react-native";
import CircleCheckBigIcon from "lucide-react-native/icons/circle-check-big";
import MessageCircleIcon from "lucide-react-native/icons/message-circle";
import PencilLineIcon from "lucide-react-native/icons/pencil-line";
import { memo } from "react";
import { View } from "react-native";

import { IconTile } from "../../components/IconTile";
import { Text } from "../../components/Text";
import { formatDayAndTime } from "../../lib/dates";
import { capitalizeText } from "../../lib/text";
import { useRerenderOnDateChange } from "../../lib/useRerenderOnDateChange";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { QueuedFiles } from "../sendQueue/QueuedFiles";
import { isItemOfKind, type QueueItem, type QueueItemKind } from "../sendQueue/queueItem";
import { QueueStatusText } from "../sendQueue/QueueStatusText";
import { OutboxActions } from "./OutboxActions";

const KIND_ICONS: Partial<Record<QueueItemKind, LucideIcon>> = {
  confirmation: CircleCheckBigIcon,
  post: PencilLineIcon,
};

export const OutboxRow = memo(function OutboxRow({ item }: { item: QueueItem }) {
  useRerenderOnDateChange();
  const styles = useStyles();

  return (
    <View role="article" style={styles.row}>
      <View style={styles.header}>
        <IconTile
          icon={KIND_ICONS[item.kind] ?? MessageCircleIcon}
          tone={item.status === "failed" ? "error" : "slate"}
        />
        <View style={styles.headerTexts}>
          <Text weight="semibold" numberOfLines={2}>
            {item.label}
          </Text>
          <Text variant="caption" color="onSurfaceMuted">
            {capitalizeText(formatDayAndTime(item.createdAt))}
          </Text>
        </View>
      </View>
      <View style={styles.texts}>
        {isItemOfKind(item, "post") && <Text variant="title">{item.payload.title}</Text>}
        {!!item.text && (
          <Text selectable color="onSurfaceVariant" numberOfLines={3}>
            {item.text}
          </Text>
        )}
      </View>
      <QueuedFiles item={item} />
      <QueueStatusText item={item} />
      <OutboxActions item={item} />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    gap: spacing.sm + 2,
    padding: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm + 2 },
  headerTexts: { flex: 1 },
  texts: { gap: spacing.xs },
}));
