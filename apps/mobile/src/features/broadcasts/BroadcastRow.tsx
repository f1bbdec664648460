import { useNavigation } from "@react-navigation/native";
import MegaphoneIcon from "lucide-react-native/icons/megaphone";
import type { PropsWithChildren } from "react";
import { View } from "react-native";

import type { BroadcastSummary } from "../../api/schema";
import { IconTile } from "../../components/IconTile";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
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

interface RowLayoutProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  onPress: () => void;
}

function RowLayout({ title, subtitle, onPress, children }: RowLayoutProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile icon={MegaphoneIcon} tone="violet" />
      <View style={styles.content}>
        <View>
          <Text weight="semibold" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="bodySmall" color="onSurfaceMuted">
            {subtitle}
          </Text>
        </View>
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    padding: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  content: { flex: 1, gap: spacing.sm },
}));
