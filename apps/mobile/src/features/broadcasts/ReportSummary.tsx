import MegaphoneIcon from "lucide-react-native/icons/megaphone";
import StoreIcon from "lucide-react-native/icons/store";
import { StyleSheet, View } from "react-native";

import type { BroadcastReport } from "../../api/schema";
import { Card } from "../../components/Card";
import { IconText } from "../../components/IconText";
import { IconTile } from "../../components/IconTile";
import { ListRow } from "../../components/ListRow";
import { SectionTitle } from "../../components/SectionTitle";
import { formatCount, formatNumber } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import { ProgressCard } from "../confirmations/ProgressCard";
import { getConfirmedPercent } from "../posts/confirmationRules";

export function ReportSummary({ report }: { report: BroadcastReport }) {
  const { post, progress, stores } = report;

  if (!post.requiresConfirm) {
    return (
      <View style={styles.summary}>
        <Card>
          <ListRow
            title={`Sent to ${formatCount(stores.length, "store")}`}
            subtitle="Nobody was asked to confirm it."
            leading={<IconTile icon={MegaphoneIcon} tone="violet" />}
          />
        </Card>
        <SectionTitle title="Stores" />
      </View>
    );
  }

  const staffedStores = stores.filter((store) => store.memberCount > 0);
  const completeCount = stores.filter((store) => getConfirmedPercent(store) === 100).length;
  return (
    <View style={styles.summary}>
      <ProgressCard progress={progress} dueAt={post.confirmDueAt}>
        <IconText
          icon={StoreIcon}
          text={`${formatNumber(completeCount)} of ${formatCount(staffedStores.length, "store")} complete`}
        />
      </ProgressCard>
      <SectionTitle title="Stores, furthest behind first" />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.sm },
});
