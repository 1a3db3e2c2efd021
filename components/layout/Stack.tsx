import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes an equal share of its parent's free space, and may shrink below its content. */
  grow?: boolean;
  wrap?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  grow,
  wrap,
  style,
  ...viewProps
}: StackProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        // Separate properties, so that `style` can override one of them on every platform.
        { rowGap: gap, columnGap: gap, alignItems: align, justifyContent: justify },
        grow && styles.grow,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

export function Row({
  gap = 10,
  align = 'center',
  style,
  ...stackProps
}: StackProps): ReactElement {
  return <Column gap={gap} align={align} {...stackProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  grow: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
});
