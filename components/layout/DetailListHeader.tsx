import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Text } from '../Text';

interface DetailListHeaderProps {
  /** The heading of the rows that follow. */
  listTitle: string;
  children: ReactNode;
}

const LIST_TOP_PADDING = 6;
const OVERLAP_HEIGHT = 28;

/** The cards of a detail screen that ends in a PagedList. The first one overlaps the header. */
export function DetailListHeader({ listTitle, children }: DetailListHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.cards}>
      <View style={styles.headerExtension} />
      {children}
      <Text role="heading" variant="heading" style={styles.listTitle}>
        {listTitle}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cards: { gap: spacing.cardGap, marginTop: -LIST_TOP_PADDING },
  headerExtension: {
    position: 'absolute',
    top: 0,
    left: -spacing.gutter,
    right: -spacing.gutter,
    height: OVERLAP_HEIGHT,
    backgroundColor: colors.header,
  },
  listTitle: { marginTop: 8, marginBottom: 4 },
}));
