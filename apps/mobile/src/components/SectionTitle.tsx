import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";
import { Text } from "./Text";

interface SectionTitleProps {
  title: string;
  detail?: string;
}

export function SectionTitle({ title, detail }: SectionTitleProps) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="label" color="onSurfaceMuted" style={styles.title}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="label" color="onSurfaceMuted">
          {detail}
        </Text>
      )}
    </View>
  );
}

/** A `SectionTitle` with the margins of a list whose rows reach the screen's edges. */
export function ListSectionTitle(props: SectionTitleProps) {
  return (
    <View style={styles.listMargins}>
      <SectionTitle {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  title: { flex: 1 },
  listMargins: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
