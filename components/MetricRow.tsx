import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorName } from '../constants/colors';
import { spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { Column } from './layout/Stack';
import { Text } from './Text';
import { ValueRow } from './ValueRow';

export interface Metric {
  label: string;
  value: string;
  color?: ColorName;
}

const VALUE_CHARACTER_WIDTH = 9;
const LABEL_CHARACTER_WIDTH = 7;
const COLUMN_PADDING = 12;

/** Figures side by side in a summary card; they stack where the card is too narrow for them. */
export function MetricRow({ metrics }: { metrics: Metric[] }): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const minWidths = metrics.map(
    ({ label, value }, index) =>
      Math.max(value.length * VALUE_CHARACTER_WIDTH, label.length * LABEL_CHARACTER_WIDTH) *
        fontScale +
      (index > 0 ? COLUMN_PADDING : 0) +
      (index < metrics.length - 1 ? COLUMN_PADDING : 0),
  );
  const requiredWidth = minWidths.reduce((sum, minWidth) => sum + minWidth, 0);

  if (requiredWidth > width - 2 * (spacing.gutter + spacing.cardPadding)) {
    return (
      <Column gap={4}>
        {metrics.map(({ label, value, color }) => (
          <ValueRow key={label} label={label} value={value} valueColor={color} isTotal />
        ))}
      </Column>
    );
  }
  return (
    <View style={styles.row}>
      {metrics.map(({ label, value, color = 'primary' }, index) => (
        <View
          key={label}
          accessible
          style={[styles.metric, { minWidth: minWidths[index] }, index > 0 && styles.divided]}
        >
          <Text variant="caption" color="muted">
            {label}
          </Text>
          <Text variant="amount" color={color}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  metric: { flex: 1 },
  divided: { paddingLeft: COLUMN_PADDING, borderLeftWidth: 1, borderLeftColor: colors.border },
}));
