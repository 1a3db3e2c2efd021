import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Column } from '../../components/layout/Stack';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useDateFormat } from '../../hooks/useDateFormat';
import { formatMoney } from '../../lib/money/format';
import type { PaymentAllocation } from '../../lib/payments/contactPayment';

const MAX_ROW_COUNT = 30;

/** How a payment spreads over the orders. A long list shows the rows around where the money ends. */
export function SplitPreview({
  allocations,
  currency,
}: {
  allocations: PaymentAllocation[];
  currency: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const reachedCount = allocations.filter(({ amount }) => amount > 0).length;
  const firstIndex = Math.max(reachedCount - MAX_ROW_COUNT, 0);
  const shownAllocations = allocations.slice(firstIndex, firstIndex + MAX_ROW_COUNT);
  const laterCount = allocations.length - firstIndex - shownAllocations.length;

  function describeOutcome({ credit, remainingDue }: PaymentAllocation): string {
    if (credit > 0) return t('payments.split.credit', { amount: formatMoney(credit, currency) });
    return remainingDue > 0
      ? t('orders.detail.amountDue', { amount: formatMoney(remainingDue, currency) })
      : t('payments.split.settled');
  }

  return (
    <Card title={t('payments.split.title')} trailing={t('payments.split.oldestFirst')} gap={8}>
      {firstIndex > 0 && (
        <Text variant="caption" color="muted">
          {t('payments.split.earlier', { count: firstIndex })}
        </Text>
      )}
      {shownAllocations.map((allocation) => {
        const isSettled = allocation.remainingDue === 0;
        const openTone = allocation.amount > 0 ? 'warning' : 'neutral';
        return (
          <ListRow
            key={allocation.orderId}
            icon={isSettled ? 'checkmark-circle' : 'time-outline'}
            tone={isSettled ? 'success' : openTone}
            title={t('orders.orderNumber', { number: allocation.orderNumber })}
            subtitle={formatDay(allocation.orderDate)}
            trailing={
              <Column align="flex-end">
                <Text
                  variant="amount"
                  maxFontSizeMultiplier={1.4}
                  color={allocation.amount > 0 ? 'primary' : 'muted'}
                >
                  {formatMoney(allocation.amount, currency)}
                </Text>
                <Text
                  variant="caption"
                  weight="medium"
                  maxFontSizeMultiplier={1.4}
                  color={isSettled ? 'success' : openTone}
                >
                  {describeOutcome(allocation)}
                </Text>
              </Column>
            }
          />
        );
      })}
      {laterCount > 0 && (
        <Text variant="caption" color="muted">
          {t('payments.split.later', { count: laterCount })}
        </Text>
      )}
    </Card>
  );
}
