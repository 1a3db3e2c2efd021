import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

const OVERLAP_HEIGHT = 28;

/**
 * The first child of a column of cards that starts at the header and spans the screen's width.
 * In light mode it continues the header behind the first card. In dark mode the header ends in a
 * border, so it is a spacer that keeps the first card clear of that border.
 */
export function HeaderExtension(): ReactElement {
  const styles = useStyles();
  return <View style={styles.extension} />;
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  extension:
    scheme === 'dark'
      ? { height: spacing.bodyTop - spacing.cardGap }
      : {
          position: 'absolute',
          top: 0,
          left: 0,
          right: 0,
          height: OVERLAP_HEIGHT,
          backgroundColor: colors.header,
        },
}));
