import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getErrorMessage } from "../api/apiError";
import { spacing } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { Button } from "./Button";
import { FLOATING_BUTTON_CLEARANCE } from "./FloatingButton";
import { ListCell } from "./ListCell";
import { QueryFallback, type QueryStatus } from "./QueryFallback";
import { Text } from "./Text";
import { showToast } from "./toast";

// Within this distance of the top, a row inserted above scrolls into view instead of staying hidden.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 80 };

export interface ListQuery extends QueryStatus {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

interface QueryListProps<Item> extends Omit<FlashListProps<Item>, "data"> {
  query: ListQuery;
  /** Undefined until `query` has data. */
  items: readonly Item[] | undefined;
  emptyView: ReactElement;
}

/** A virtualized list with loading, error and empty states, pagination and pull to refresh. */
export function QueryList<Item extends { id: string }>({
  query,
  items,
  emptyView,
  ...listProps
}: QueryListProps<Item>) {
  const { colors } = useTheme();
  const footerHeight = FLOATING_BUTTON_CLEARANCE + useSafeAreaInsets().bottom;
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    const { error } = await query.refetch();
    setIsRefreshing(false);
    if (error) showToast("error", getErrorMessage(error));
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  }

  if (!items) return <QueryFallback query={query} />;

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      // FlashList reports the end again after each render, which offline would retry in a loop.
      onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          colors={[colors.primary]}
          tintColor={colors.primary}
        />
      }
      contentContainerStyle={styles.content}
      ListEmptyComponent={emptyView}
      ListFooterComponent={
        items.length === 0 && !query.hasNextPage ? null : (
          <View style={[styles.footer, { minHeight: footerHeight }]}>
            {query.isFetchingNextPage && <ActivityIndicator aria-label="Loading more" />}
            {query.isFetchNextPageError && (
              <>
                <Text variant="bodySmall" color="onSurfaceMuted">
                  The rest didn't load.
                </Text>
                <Button label="Load more" variant="secondary" size="small" onPress={loadNextPage} />
              </>
            )}
          </View>
        )
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: { alignItems: "center", justifyContent: "center", gap: spacing.sm },
});
