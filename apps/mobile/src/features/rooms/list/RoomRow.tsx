import { useNavigation } from "@react-navigation/native";
import BellOffIcon from "lucide-react-native/icons/bell-off";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import type { RoomResponse } from "../../../api/schema";
import { CountBadge } from "../../../components/CountBadge";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable } from "../../../components/Touchable";
import { formatShortTimestamp } from "../../../lib/dates";
import { useRerenderOnDateChange } from "../../../lib/useRerenderOnDateChange";
import { COMPACT_FONT_SCALE, spacing } from "../../../theme/tokens";
import { useHasLargeText } from "../../../theme/useHasLargeText";
import { getRoomTitle } from "../roomTexts";
import { RoomTile } from "../RoomTile";
import { useRoomPreview } from "./useRoomPreview";

export const ROOM_TILE_SIZE = 48;

export const RoomRow = memo(function RoomRow({ room }: { room: RoomResponse }) {
  useRerenderOnDateChange();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { warning = "", text } = useRoomPreview(room);
  const { lastMessageAt, unreadCount, muted } = room;
  const title = getRoomTitle(room);
  const time = formatShortTimestamp(lastMessageAt);
  const isUnread = unreadCount > 0;
  const labelParts = [title, isUnread && `${unreadCount} unread`, muted && "muted"];

  return (
    <Touchable
      aria-label={[...labelParts, warning + text, time].filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("Room", { roomId: room.id })}
      style={styles.row}
    >
      <RoomTile room={room} size={ROOM_TILE_SIZE} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <View style={[styles.line, styles.fill]}>
            <Text
              variant="bodyLarge"
              weight={isUnread ? "bold" : "medium"}
              numberOfLines={hasLargeText ? 2 : 1}
              style={styles.title}
            >
              {title}
            </Text>
            {muted && <Icon icon={BellOffIcon} size={14} color="onSurfaceMuted" />}
          </View>
          <Text
            variant="caption"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            color={isUnread ? "primary" : "onSurfaceMuted"}
          >
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            color={isUnread ? "onSurface" : "onSurfaceMuted"}
            numberOfLines={1}
            style={styles.fill}
          >
            {!!warning && <Text color="error">{warning}</Text>}
            {text}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xs + 2 },
  fill: { flex: 1 },
  title: { flexShrink: 1 },
});
