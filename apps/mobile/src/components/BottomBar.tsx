import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "../theme/createStyles";
import { spacing } from "../theme/tokens";

/** Holds a screen's main action below its content and above the home bar. */
export function BottomBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  return <View style={[styles.bar, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
