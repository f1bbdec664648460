import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { NoticeFilter } from "../../api/schema";
import { Chip, ChipRow } from "../../components/Chip";
import { Screen } from "../../components/Screen";
import { TabHeader } from "../../components/TabHeader";
import { spacing } from "../../theme/tokens";
import { OfflineBanner } from "../connectivity/OfflineBanner";
import { MarkAllReadButton } from "./MarkAllReadButton";
import { NoticeList } from "./NoticeList";

const FILTERS: { filter: NoticeFilter; label: string }[] = [
  { filter: "all", label: "All" },
  { filter: "unread", label: "Unread" },
  { filter: "mentions", label: "Mentions" },
];

export function NotificationsScreen() {
  const [selectedFilter, setSelectedFilter] = useState<NoticeFilter>("all");

  return (
    <Screen header={<TabHeader title="Notifications" action={<MarkAllReadButton />} />}>
      <OfflineBanner text="Offline – showing saved notifications" />
      <View role="radiogroup" aria-label="Show" style={styles.filters}>
        <ChipRow>
          {FILTERS.map(({ filter, label }) => (
            <Chip
              key={filter}
              role="radio"
              aria-checked={filter === selectedFilter}
              text={label}
              tone={filter === selectedFilter ? "inverse" : "neutral"}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
        </ChipRow>
      </View>
      <NoticeList key={selectedFilter} filter={selectedFilter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
