import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";
import { Button } from "./Button";
import { IconTile } from "./IconTile";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface PromptSheetProps {
  icon: LucideIcon;
  title: string;
  message: string;
  acceptLabel: string;
  cancelLabel?: string;
  /** "error" marks a destructive action. */
  tone?: "primary" | "warning" | "privateTime" | "error";
  isLoading?: boolean;
  onAccept: () => void;
  onClose: () => void;
}

/** Explains an action and asks whether to go ahead. */
export function PromptSheet({
  icon,
  title,
  message,
  acceptLabel,
  cancelLabel = "Cancel",
  tone = "primary",
  isLoading,
  onAccept,
  onClose,
}: PromptSheetProps) {
  return (
    <Sheet onClose={onClose}>
      <View style={styles.content}>
        <IconTile icon={icon} tone={tone} size={56} />
        <View style={styles.group}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text variant="bodyLarge" color="onSurfaceVariant">
            {message}
          </Text>
        </View>
        <View style={styles.group}>
          <Button
            label={acceptLabel}
            variant={tone === "error" ? "destructive" : "primary"}
            isLoading={isLoading}
            onPress={onAccept}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  group: { gap: spacing.sm },
});
