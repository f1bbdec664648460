import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import { IconTile } from "../../components/IconTile";
import { Text } from "../../components/Text";
import type { ToneName } from "../../theme/themes";
import { spacing } from "../../theme/tokens";

interface DeletionEffectRowProps {
  icon: LucideIcon;
  tone: ToneName;
  title: string;
  detail: string;
}

/** Unlike `ListRow`, it never truncates, because the user consents to this text. */
export function DeletionEffectRow({ icon, tone, title, detail }: DeletionEffectRowProps) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} size={36} />
      <View style={styles.texts}>
        <Text weight="semibold">{title}</Text>
        <Text variant="bodySmall" color="onSurfaceMuted">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
  },
  texts: { flex: 1 },
});
