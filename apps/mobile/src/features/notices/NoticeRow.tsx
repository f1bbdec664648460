import { View } from "react-native";

import type { NoticeResponse } from "../../api/schema";
import { IconTile } from "../../components/IconTile";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { formatShortTimestamp } from "../../lib/dates";
import { createStyles } from "../../theme/createStyles";
import { radius, spacing } from "../../theme/tokens";
import { getDefaultHeadline, NOTICE_ICONS } from "./noticeTypes";
import { presentSource } from "./sources/presentSource";

export function NoticeRow({ notice, onPress }: { notice: NoticeResponse; onPress: () => void }) {
  const styles = useStyles();
  const { headline = getDefaultHeadline(notice), detail } = presentSource(notice);

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile {...NOTICE_ICONS[notice.type]} />
      <View style={styles.texts}>
        <Text>
          {headline.prefix}
          <Text weight="semibold">{headline.emphasis}</Text>
          {headline.suffix}
        </Text>
        <Text variant="bodySmall" color="onSurfaceMuted" numberOfLines={2}>
          {detail}
        </Text>
      </View>
      <View style={styles.marks}>
        <Text variant="caption" color="onSurfaceMuted">
          {formatShortTimestamp(notice.createdAt)}
        </Text>
        {!notice.read && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md - 1,
  },
  texts: { flex: 1 },
  marks: { alignItems: "flex-end", gap: spacing.sm, paddingTop: spacing.xxs },
  unreadDot: { width: 9, height: 9, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
