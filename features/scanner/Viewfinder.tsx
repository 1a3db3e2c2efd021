import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

const WINDOW_HEIGHT = 176;
const CORNER_SIZE = 30;
const CORNER_WIDTH = 4;

/** Dims the camera preview around a centred window. `children` are shown under the window. */
export function Viewfinder({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.mask} />
      <View style={styles.windowRow}>
        <View style={styles.sideMask} />
        <View style={styles.window}>
          <View style={[styles.corner, styles.top, styles.left]} />
          <View style={[styles.corner, styles.top, styles.right]} />
          <View style={[styles.corner, styles.bottom, styles.left]} />
          <View style={[styles.corner, styles.bottom, styles.right]} />
          <View style={styles.scanLine} />
        </View>
        <View style={styles.sideMask} />
      </View>
      <View style={styles.mask}>
        <View style={styles.caption}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { pointerEvents: 'none' },
  mask: { flex: 1, backgroundColor: colors.backdrop },
  windowRow: { height: WINDOW_HEIGHT, flexDirection: 'row' },
  sideMask: { width: 2 * spacing.gutter, backgroundColor: colors.backdrop },
  window: { flex: 1, justifyContent: 'center' },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderColor: colors.accent,
  },
  top: { top: 0, borderTopWidth: CORNER_WIDTH },
  bottom: { bottom: 0, borderBottomWidth: CORNER_WIDTH },
  left: { left: 0, borderLeftWidth: CORNER_WIDTH },
  right: { right: 0, borderRightWidth: CORNER_WIDTH },
  scanLine: {
    height: 2,
    marginHorizontal: spacing.gutter,
    borderRadius: 1,
    backgroundColor: colors.accent,
  },
  caption: { alignItems: 'center', paddingTop: 20, paddingHorizontal: 2 * spacing.gutter },
}));
