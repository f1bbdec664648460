import { Fragment, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";
import { ShowMoreButton } from "./ShowMoreButton";
import { Text } from "./Text";

const INITIAL_ROW_COUNT = 12;
const ROW_COUNT_STEP = 50;

interface ExpandableRowsProps<Item> {
  label: string;
  items: Item[];
  emptyText: string;
  renderRow: (item: Item) => ReactNode;
}

/** A list inside other scrolling content. It renders the first rows, and more on request. */
export function ExpandableRows<Item extends { id: string }>({
  label,
  items,
  emptyText,
  renderRow,
}: ExpandableRowsProps<Item>) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - rowCount;

  return (
    <View role="list" aria-label={label}>
      {items.slice(0, rowCount).map((item) => (
        <Fragment key={item.id}>{renderRow(item)}</Fragment>
      ))}
      {items.length === 0 && (
        <Text color="onSurfaceMuted" align="center" style={styles.emptyText}>
          {emptyText}
        </Text>
      )}
      {hiddenCount > 0 && (
        <ShowMoreButton
          label={`${hiddenCount} more`}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  emptyText: { padding: spacing.xxl },
});
