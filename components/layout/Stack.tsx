import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes an equal share of its parent's free space, and may shrink below its content. */
  grow?: boolean;
  wrap?: boolean;
}

function buildViewProps(
  direction: 'row' | 'column',
  { gap, align, justify, grow, wrap, style, ...viewProps }: StackProps,
): ViewProps {
  return {
    ...viewProps,
    style: [
      styles[direction],
      // Separate properties, so that `style` can override one of them on every platform.
      gap !== undefined && { rowGap: gap, columnGap: gap },
      align && alignStyles[align],
      justify && justifyStyles[justify],
      grow && styles.grow,
      wrap && styles.wrap,
      style,
    ],
  };
}

export function Column(props: StackProps): ReactElement {
  return <View {...buildViewProps('column', props)} />;
}

/** Centres its children vertically, 10 apart, by default. */
export function Row(props: StackProps): ReactElement {
  return <View {...buildViewProps('row', props)} />;
}

const styles = StyleSheet.create({
  column: { flexDirection: 'column' },
  row: { flexDirection: 'row', alignItems: 'center', rowGap: 10, columnGap: 10 },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
});

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});
