import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Row } from '../../../components/layout/Stack';
import { MetricRow } from '../../../components/MetricRow';
import { Notice } from '../../../components/Notice';
import { getProfitColor } from '../../../components/ProfitText';
import { Text } from '../../../components/Text';
import type { Box } from '../../../lib/boxes/box';
import { formatMoney } from '../../../lib/money/format';
import { BoxBadges } from '../BoxBadges';

export function BoxSummaryCard({ box }: { box: Box }): ReactElement {
  const { t } = useTranslation();
  const { saleCurrency } = box;
  const fee = formatMoney(box.convertedFee, saleCurrency);
  const isEmpty = box.orderCount === 0;
  return (
    <Card gap={10}>
      <MetricRow
        metrics={[
          { label: t('boxes.detail.goods'), value: formatMoney(box.goodsCost, saleCurrency) },
          { label: t('boxes.detail.shipping'), value: fee },
          {
            label: t('common.profit'),
            value: formatMoney(box.profit, saleCurrency, { signed: true }),
            color: isEmpty ? 'muted' : getProfitColor(box.profit),
          },
        ]}
      />
      {!isEmpty && (
        <>
          <Divider />
          <Row gap={5} wrap>
            <BoxBadges box={box} />
            <Text
              variant="caption"
              weight="medium"
              color={box.amountDue > 0 ? 'warning' : 'success'}
              style={styles.due}
            >
              {box.amountDue > 0
                ? t('orders.toCollect', { amount: formatMoney(box.amountDue, saleCurrency) })
                : t('boxes.detail.settled')}
            </Text>
          </Row>
        </>
      )}
      {isEmpty && box.convertedFee > 0 && (
        <Notice tone="warning" message={t('boxes.detail.unallocatedNotice', { amount: fee })} />
      )}
      {box.missingCostCount > 0 && (
        <Notice
          tone="warning"
          message={t('boxes.detail.missingCosts', { count: box.missingCostCount })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ due: { marginLeft: 'auto' } });
