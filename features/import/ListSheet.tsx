import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '../../components/overlays/Sheet';
import { spacing } from '../../constants/theme';

const MAX_FITTED_ROW_COUNT = 8;

interface ListSheetProps<Item> {
  title: string;
  subtitle: string;
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  onClose: () => void;
}

/** A sheet for a report that may have two rows or 300,000. */
export function ListSheet<Item>({
  items,
  renderItem,
  ...sheetProps
}: ListSheetProps<Item>): ReactElement {
  if (items.length <= MAX_FITTED_ROW_COUNT) {
    return (
      <Sheet {...sheetProps}>
        {items.map((item, index) => (
          <View key={index}>{renderItem(item)}</View>
        ))}
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} isTall>
      <FlashList
        data={items}
        renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.gutter, paddingBottom: 10 } });
