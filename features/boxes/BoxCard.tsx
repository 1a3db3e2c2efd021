import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Badge } from '../../components/Badge';
import { PressableCard } from '../../components/Card';
import { Column, Row } from '../../components/layout/Stack';
import { ProfitText } from '../../components/ProfitText';
import { Text } from '../../components/Text';
import { IconTile } from '../../components/Tile';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Box } from '../../lib/boxes/box';
import { formatMoney } from '../../lib/money/format';
import { boxAppearance, BoxBadges } from './BoxBadges';
import { describeContents } from './boxText';

interface BoxCardProps {
  box: Box;
  onLongPress: (box: Box) => void;
}

/** The amount moves under the name when less than this width would be left for it. */
const MIN_TITLE_WIDTH = 110;

export const BoxCard = memo(function BoxCard({ box, onLongPress }: BoxCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { fontScale } = useWindowDimensions();
  const { formatDay } = useDateFormat();
  const totalCost = formatMoney(box.totalCost, box.saleCurrency);
  const contents = describeContents(t, box);
  const isEmpty = box.orderCount === 0;
  const label = [
    box.name,
    t(`boxes.status.${box.status}`),
    contents,
    `${t('boxes.totalCost')} ${totalCost}`,
  ];

  return (
    <PressableCard
      label={label.join(', ')}
      onPress={() => navigation.navigate('BoxDetail', { boxId: box.id })}
      onLongPress={() => onLongPress(box)}
      style={styles.card}
    >
      <Row>
        <IconTile {...boxAppearance[box.status]} />
        <Row grow wrap gap={4} justify="space-between">
          <Column style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
            <Text variant="label" numberOfLines={1}>
              {box.name}
            </Text>
            <Text variant="caption" color="muted">
              {contents}
            </Text>
          </Column>
          <Column align="flex-end" style={styles.trailing}>
            <Text variant="caption" color="muted">
              {t('boxes.totalCost')}
            </Text>
            <Text variant="amount" color="primary">
              {totalCost}
            </Text>
          </Column>
        </Row>
      </Row>
      <Row gap={5} wrap>
        <BoxBadges box={box} />
        {isEmpty && box.convertedFee > 0 && (
          <Badge label={t('boxes.unallocated', { amount: totalCost })} />
        )}
        <Text variant="caption" color="muted" style={styles.date}>
          {formatDay(box.createdAt)}
        </Text>
        {box.missingCostCount > 0 && (
          <Text variant="caption" weight="medium" color="warning" style={styles.trailing}>
            {t('orders.costMissing')}
          </Text>
        )}
        {!isEmpty && box.missingCostCount === 0 && (
          <ProfitText profit={box.profit} currency={box.saleCurrency} style={styles.trailing} />
        )}
      </Row>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 11 },
  title: { flexGrow: 1, flexShrink: 1 },
  date: { paddingLeft: 3 },
  trailing: { marginLeft: 'auto' },
});
