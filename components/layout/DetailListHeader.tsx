import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Text } from '../Text';
import { HeaderExtension } from './HeaderExtension';

interface DetailListHeaderProps {
  /** The heading of the rows that follow. */
  listTitle: string;
  children: ReactNode;
}

const LIST_TOP_PADDING = 6;

/** The cards of a detail screen that ends in a PagedList. */
export function DetailListHeader({ listTitle, children }: DetailListHeaderProps): ReactElement {
  return (
    <View style={styles.cards}>
      <HeaderExtension />
      {children}
      <Text role="heading" variant="heading" style={styles.listTitle}>
        {listTitle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {
    gap: spacing.cardGap,
    marginTop: -LIST_TOP_PADDING,
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
  },
  listTitle: { marginTop: 8, marginBottom: 4, marginHorizontal: 2 },
});
