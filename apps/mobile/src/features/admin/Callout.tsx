import type { LucideIcon } from "lucide-react-native";
import type { ComponentProps } from "react";
import { View } from "react-native";

import { Button } from "../../components/Button";
import { IconTile } from "../../components/IconTile";
import { Text } from "../../components/Text";
import { createStyles } from "../../theme/createStyles";
import { radius, spacing } from "../../theme/tokens";

interface CalloutProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action: ComponentProps<typeof Button>;
}

/** A tinted card that proposes the next step. */
export function Callout({ icon, title, message, action }: CalloutProps) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} tone="primarySolid" size={44} />
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="onSurfaceVariant">{message}</Text>
        </View>
      </View>
      <Button {...action} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primaryContainer,
  },
  row: { flexDirection: "row", gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
}));
