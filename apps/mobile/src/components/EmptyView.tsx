import type { LucideIcon } from "lucide-react-native";
import { ScrollView, View } from "react-native";

import { createStyles } from "../theme/createStyles";
import type { ToneName } from "../theme/themes";
import { radius, spacing } from "../theme/tokens";
import { useIsNarrowScreen } from "../theme/useIsNarrowScreen";
import { Button, type ButtonProps } from "./Button";
import { IconTile } from "./IconTile";
import { SkeletonLine } from "./Skeleton";
import { Text } from "./Text";
import { Tile } from "./Tile";

interface EmptyViewProps {
  icon: LucideIcon;
  tone?: ToneName;
  title: string;
  message?: string;
  action?: Pick<ButtonProps, "label" | "variant" | "onPress">;
}

/** Fills a screen that has no content with a picture, a line and the next action. */
export function EmptyView({ icon, tone = "primarySolid", title, message, action }: EmptyViewProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();

  return (
    // Large text or an open keyboard can leave too little height for the action.
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View aria-hidden style={[styles.picture, isNarrow && styles.smallPicture]}>
        <View style={[styles.card, styles.backCard]} />
        <View style={[styles.card, styles.frontCard]}>
          <View style={styles.cardHeader}>
            <Tile tone="primary" size={22} />
            <SkeletonLine width="48%" />
          </View>
          <SkeletonLine width="100%" />
          <SkeletonLine width="60%" />
        </View>
        <View style={styles.icon}>
          <IconTile icon={icon} tone={tone} size={44} />
        </View>
      </View>
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      {!!message && (
        <Text color="onSurfaceMuted" align="center">
          {message}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xxxl,
    paddingVertical: spacing.sm,
  },
  picture: { width: 168, height: 120, marginBottom: spacing.sm },
  smallPicture: { marginTop: -spacing.xs, marginBottom: -spacing.sm, transform: [{ scale: 0.75 }] },
  card: { position: "absolute", width: 138, height: 92, borderRadius: radius.card },
  backCard: {
    top: 6,
    left: 6,
    backgroundColor: colors.outline,
    transform: [{ rotate: "-8deg" }],
  },
  frontCard: {
    top: 12,
    left: 16,
    gap: spacing.sm,
    padding: spacing.md + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  cardHeader: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  icon: { position: "absolute", right: 0, bottom: 0 },
  title: { fontSize: 19, lineHeight: 25 },
  action: { marginTop: spacing.sm, minWidth: 132 },
}));
