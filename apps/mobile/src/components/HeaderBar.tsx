import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CompactTextProvider } from "../theme/CompactTextProvider";
import { createStyles } from "../theme/createStyles";
import { MIN_TOUCH_SIZE, spacing } from "../theme/tokens";

interface HeaderBarProps extends PropsWithChildren {
  /** A second row, such as a search field. */
  below?: ReactNode;
}

/** The dark band at the top of every screen. `children` form its first row. */
export function HeaderBar({ children, below }: HeaderBarProps) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.xs;

  return (
    <View style={[styles.bar, { paddingTop }]}>
      <CompactTextProvider>
        <View style={styles.row}>{children}</View>
        {below && <View style={styles.below}>{below}</View>}
      </CompactTextProvider>
    </View>
  );
}

const useStyles = createStyles(({ colors, dark }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: dark ? StyleSheet.hairlineWidth : 0,
    borderColor: colors.outline,
    backgroundColor: colors.header,
  },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
  below: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
}));
