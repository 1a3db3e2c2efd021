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

/** A label at the left and its figure at the right. */
export function ValueRow({ label, value, valueColor, isTotal }: ValueRowProps): ReactElement {
  return (
    <Row accessible align="baseline">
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
  label: { flex: 1 },
  value: { maxWidth: '65%' },
});
