import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { HeaderBar } from "./HeaderBar";
import { Text } from "./Text";

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
  below?: ReactNode;
}

/** The large-title header of a tab that does not belong to one group. */
export function TabHeader({ title, action, below }: TabHeaderProps) {
  return (
    <HeaderBar below={below}>
      <Text
        role="heading"
        variant="headline"
        color="onHeader"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
