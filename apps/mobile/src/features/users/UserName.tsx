import { StyleSheet, View } from "react-native";

import type { UserSummary } from "../../api/schema";
import { Label } from "../../components/Label";
import { Text } from "../../components/Text";
import { spacing } from "../../theme/tokens";
import { useHasLargeText } from "../../theme/useHasLargeText";

const ROLE_BADGES = { manager: "Manager", hq_admin: "HQ" };

/** A name, followed by a badge for a manager or an HQ admin. */
export function UserName({ user }: { user: UserSummary }) {
  const flexWrap = useHasLargeText() ? "wrap" : "nowrap";
  return (
    <View style={[styles.row, { flexWrap }]}>
      <Text weight="semibold" numberOfLines={1} style={styles.name}>
        {user.displayName}
      </Text>
      {user.role !== "employee" && (
        <Label text={ROLE_BADGES[user.role]} tone="primary" size="small" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs + 2, flexShrink: 1 },
  name: { flexShrink: 1 },
});
