import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../constants/theme';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { ListCell } from './ListCell';
import { QueryFallback, type QueryStatus } from './states/QueryFallback';

export interface PagedRows<Row> extends QueryStatus {
  /** Undefined until the first page has loaded. */
  rows: readonly Row[] | undefined;
  loadMore?: () => void;
}

export interface PagedListProps<Row> extends Pick<
  FlashListProps<Row>,
  'renderItem' | 'keyExtractor' | 'extraData' | 'getItemType'
> {
  query: PagedRows<Row>;
  /** The empty or no-match state. */
  empty: ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  hasFloatingButton?: boolean;
  /** The list scrolls to the top when this changes, such as on a new search text. */
  resetKey?: unknown;
}

// How far beyond the viewport rows are mounted. A search keystroke redraws every mounted row, so
// the margin is narrow until the list first scrolls.
const INITIAL_DRAW_DISTANCE = 40;
const SCROLLED_DRAW_DISTANCE = 250;
/** Rows kept for recycling are mounted too, and FlashList sets no limit on them. */
const MAX_SPARE_ROW_COUNT = 2;

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualised list with its loading, error and empty states. */
export function PagedList<Row>({
  query,
  empty,
  header,
  footer,
  hasFloatingButton,
  resetKey,
  ...listProps
}: PagedListProps<Row>): ReactElement {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Row>>(null);
  const [hasScrolled, setHasScrolled] = useState(false);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [resetKey]);
  const contentStyle = {
    flexGrow: 1,
    paddingTop: 6,
    paddingHorizontal: spacing.gutter,
    paddingBottom: hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.gutter + insets.bottom,
  };

  const rows = query.isError ? undefined : query.rows;
  return (
    <FlashList
      {...listProps}
      ref={listRef}
      data={rows}
      ListEmptyComponent={rows ? empty : <QueryFallback query={query} />}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={contentStyle}
      drawDistance={hasScrolled ? SCROLLED_DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
      maxItemsInRecyclePool={MAX_SPARE_ROW_COUNT}
      onScroll={() => setHasScrolled(true)}
      // A list without rows is at its end too. Loading more would replace its error with stale rows.
      onEndReached={rows && query.loadMore}
      onEndReachedThreshold={1.5}
      // Anchoring to the first visible row would hide a row that is saved above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.cardGap },
});
