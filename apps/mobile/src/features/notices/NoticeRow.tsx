import { View } from "react-native";

import type { NoticeResponse } from "../../api/schema";
import { Text } from "../../components/Text";
import { TileRow } from "../../components/TileRow";
import { formatShortTimestamp } from "../../lib/dates";
import { createStyles } from "../../theme/createStyles";
import { COMPACT_FONT_SCALE, radius, spacing } from "../../theme/tokens";
import { getDefaultHeadline, NOTICE_ICONS } from "./noticeTypes";
import { presentSource } from "./sources/presentSource";

export function NoticeRow({ notice, onPress }: { notice: NoticeResponse; onPress: () => void }) {
  const styles = useStyles();
  const { headline = getDefaultHeadline(notice), detail } = presentSource(notice);

  return (
    <TileRow
      {...NOTICE_ICONS[notice.type]}
      title={
        <Text>
          {headline.prefix}
          <Text weight="semibold">{headline.emphasis}</Text>
          {headline.suffix}
        </Text>
      }
      subtitle={detail}
      trailing={
        <View style={styles.marks}>
          <Text variant="caption" color="onSurfaceMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatShortTimestamp(notice.createdAt)}
          </Text>
          {!notice.read && <View role="img" aria-label="Unread" style={styles.unreadDot} />}
        </View>
      }
      onPress={onPress}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  marks: { alignItems: "flex-end", gap: spacing.sm, paddingTop: spacing.xxs },
  unreadDot: { width: 9, height: 9, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
