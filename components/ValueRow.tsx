import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../constants/colors';
import { Row } from './layout/Stack';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** The concluding line of a breakdown. */
  isTotal?: boolean;
}

/** A label at the left and its figure at the right, or below it where the figure would be split. */
export function ValueRow({ label, value, valueColor, isTotal }: ValueRowProps): ReactElement {
  return (
    <Row accessible wrap gap={0} align="baseline" style={styles.row}>
      <Text
        variant={isTotal ? 'label' : 'detail'}
        color={isTotal ? 'text' : 'muted'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'amount' : 'detail'}
        weight={isTotal ? 'bold' : 'semibold'}
        color={valueColor ?? (isTotal ? 'primary' : 'text')}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 10 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '35%' },
  value: { flexShrink: 1, marginLeft: 'auto' },
});
