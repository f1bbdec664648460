import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import type { BroadcastReport, StoreProgress } from "../../api/schema";
import { ProgressBar } from "../../components/ProgressBar";
import { RowChevron } from "../../components/RowChevron";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { formatCount, formatNumber } from "../../lib/text";
import { createStyles } from "../../theme/createStyles";
import { radius, spacing } from "../../theme/tokens";
import { getConfirmedPercent } from "../posts/confirmationRules";

interface StoreProgressRowProps {
  store: StoreProgress;
  report: BroadcastReport;
}

/** One segment of a card that is too long to render without a virtualized list. */
export function StoreProgressRow({ store, report }: StoreProgressRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { requiresConfirm } = report.post;
  const percent = getConfirmedPercent(store);
  const hasRate = requiresConfirm && store.memberCount > 0;
  const isBehind = percent < getConfirmedPercent(report.progress);
  const screenName = requiresConfirm ? "BroadcastStore" : "PostDetail";

  return (
    <Touchable
      onPress={() => navigation.navigate(screenName, { postId: store.postId })}
      style={[
        styles.row,
        store === report.stores[0] && styles.firstRow,
        store === report.stores.at(-1) && styles.lastRow,
      ]}
    >
      <View style={styles.line}>
        <View style={styles.texts}>
          <Text weight="semibold" numberOfLines={2} style={styles.name}>
            {store.name}
          </Text>
          <Text variant="bodySmall" color="onSurfaceMuted">
            {hasRate
              ? `${formatNumber(store.confirmedCount)} of ${formatNumber(store.memberCount)}`
              : describeMemberCount(store.memberCount)}
            {store.commentCount > 0 && ` · ${formatCount(store.commentCount, "comment")}`}
          </Text>
        </View>
        {hasRate && <Text weight="semibold">{percent}%</Text>}
        <RowChevron />
      </View>
      {hasRate && <ProgressBar percent={percent} color={isBehind ? "badge" : "primary"} />}
    </Touchable>
  );
}

function describeMemberCount(memberCount: number): string {
  return memberCount > 0 ? formatCount(memberCount, "member") : "No members";
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.xs + 2,
    marginRight: spacing.sm,
  },
  name: { flexShrink: 1 },
}));
