import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../../../components/layout/Stack';
import { ProductPhoto } from '../../../components/ProductPhoto';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { Avatar } from '../../../components/Tile';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { formatMoney } from '../../../lib/money/format';
import type { RankingEntry, RankingRequest } from '../../../lib/statistics/ranking';

const TILE_SIZE = 38;

interface RankingRowProps {
  entry: RankingEntry;
  /** The first entry of the ranking, whose bar is full. */
  topEntry: RankingEntry;
  request: RankingRequest;
  /** Starts at 1. With a rank, the row also shows the figures that it is not ranked by. */
  rank?: number;
}

export function RankingRow({
  entry,
  topEntry,
  request: { subject, metric, currency },
  rank,
}: RankingRowProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const isLoss = entry[metric] < 0;
  const values = {
    sale: formatMoney(entry.sale, currency),
    profit: formatMoney(entry.profit, currency),
    quantity: t('common.itemCount', { count: entry.quantity }),
  };
  // A line can break after a minus sign, so a loss is named instead.
  const profitLabel = t(entry.profit < 0 ? 'statistics.chart.loss' : 'statistics.metrics.profit');
  const profitText = `${profitLabel} ${formatMoney(Math.abs(entry.profit), currency)}`;
  const otherFigures = [
    metric !== 'quantity' && values.quantity,
    metric !== 'sale' && `${t('statistics.metrics.sale')} ${values.sale}`,
    metric !== 'profit' && profitText,
  ].filter(Boolean);
  return (
    <Row>
      {rank !== undefined && (
        <Text
          variant="detail"
          weight="semibold"
          color={rank <= 3 ? 'warning' : 'muted'}
          align="center"
          style={styles.rank}
        >
          {rank}
        </Text>
      )}
      {subject === 'product' ? (
        <ProductPhoto name={entry.name} photoKey={entry.photoKey} size={TILE_SIZE} />
      ) : (
        <Avatar name={entry.name} size={TILE_SIZE} />
      )}
      <Column grow gap={4}>
        <Row wrap gap={0} align="baseline" style={styles.heading}>
          <Text
            variant="detail"
            weight="semibold"
            numberOfLines={rank === undefined && !isTextLarge ? 1 : 2}
            style={[styles.name, isTextLarge && styles.fullName]}
          >
            {entry.name}
          </Text>
          <Text
            variant="detail"
            weight="semibold"
            color={isLoss ? 'danger' : 'primary'}
            align="right"
            style={styles.value}
          >
            {values[metric]}
          </Text>
        </Row>
        <ProgressBar
          fraction={Math.abs(entry[metric]) / Math.max(Math.abs(topEntry[metric]), 1)}
          color={isLoss ? 'danger' : 'primary'}
        />
        {rank !== undefined && (
          <Text variant="caption" color="muted">
            {otherFigures.join(' · ')}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 18, marginRight: -2 },
  heading: { columnGap: 8 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  fullName: { flexBasis: '100%' },
  value: { flexShrink: 1, marginLeft: 'auto' },
});
