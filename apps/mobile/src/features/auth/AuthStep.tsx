import type { LucideIcon } from "lucide-react-native";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconTile } from "../../components/IconTile";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScrollContent } from "../../components/ScrollContent";
import { Text } from "../../components/Text";
import { spacing } from "../../theme/tokens";

interface AuthStepProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  description: ReactNode;
}

/** The layout of the steps that follow the sign-in screen. */
export function AuthStep({ icon, title, description, children }: AuthStepProps) {
  return (
    <Screen header={<ScreenHeader />}>
      <ScrollContent contentContainerStyle={styles.content}>
        <IconTile icon={icon} tone="primary" size={56} />
        <View style={styles.introduction}>
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text variant="bodyLarge" color="onSurfaceVariant">
            {description}
          </Text>
        </View>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xxl, paddingTop: spacing.xxxl },
  introduction: { gap: spacing.sm, marginBottom: spacing.sm },
});
