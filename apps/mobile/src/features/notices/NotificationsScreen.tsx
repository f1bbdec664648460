import { useState } from "react";
import { StyleSheet, View } from "react-native";

import type { NoticeFilter } from "../../api/schema";
import { ChoiceChips } from "../../components/ChoiceChips";
import { Screen } from "../../components/Screen";
import { TabHeader } from "../../components/TabHeader";
import { capitalizeText } from "../../lib/text";
import { spacing } from "../../theme/tokens";
import { OfflineBanner } from "../connectivity/OfflineBanner";
import { MarkAllReadButton } from "./MarkAllReadButton";
import { NoticeList } from "./NoticeList";

const FILTERS: NoticeFilter[] = ["all", "unread", "mentions"];

export function NotificationsScreen() {
  const [selectedFilter, setSelectedFilter] = useState<NoticeFilter>("all");

  return (
    <Screen header={<TabHeader title="Notifications" action={<MarkAllReadButton />} />}>
      <OfflineBanner text="Offline – showing saved notifications" />
      <View style={styles.filters}>
        <ChoiceChips
          label="Show"
          options={FILTERS}
          selectedOption={selectedFilter}
          formatOption={capitalizeText}
          onSelect={setSelectedFilter}
        />
      </View>
      <NoticeList
        key={selectedFilter}
        filter={selectedFilter}
        onClearFilter={() => setSelectedFilter("all")}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
