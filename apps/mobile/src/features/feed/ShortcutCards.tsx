import { useNavigation } from "@react-navigation/native";
import CircleCheckBigIcon from "lucide-react-native/icons/circle-check-big";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../theme/tokens";
import { useIsNarrowScreen } from "../../theme/useIsNarrowScreen";
import { useGetCurrentUserQuery } from "../auth/authApi";
import { useTotalUnconfirmedCount } from "../groups/useGroupCounts";
import { BroadcastsCard } from "./BroadcastsCard";
import { describePostCount } from "./describePostCount";
import { FollowUpCard } from "./FollowUpCard";
import { ManagerCard } from "./ManagerCard";
import { OutboxCard } from "./OutboxCard";
import { ShortcutCard } from "./ShortcutCard";
import { TeamCard } from "./TeamCard";

export function ShortcutCards() {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const role = useGetCurrentUserQuery().data?.role;
  const unconfirmedCount = useTotalUnconfirmedCount();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.row, isNarrow && styles.narrowRow]}
    >
      <ShortcutCard
        icon={CircleCheckBigIcon}
        title="To confirm"
        detail={describePostCount(unconfirmedCount)}
        highlightColor={unconfirmedCount > 0 ? "warning" : undefined}
        onPress={() => navigation.navigate("ToConfirm")}
      />
      {role === "employee" && <ManagerCard />}
      {role === "manager" && <FollowUpCard />}
      {role === "hq_admin" && <BroadcastsCard />}
      <TeamCard />
      <OutboxCard />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  narrowRow: { gap: spacing.xs },
});
