import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '../../components/layout/Stack';
import { LinkButton } from '../../components/LinkButton';
import { ValueRow } from '../../components/ValueRow';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatMoney } from '../../lib/money/format';
import type { Order } from '../../lib/orders/order';
import { PaymentSheet } from './PaymentSheet';
import { describePaymentKind } from './paymentText';

/** An order's payments and what remains due, for the end of its breakdown. */
export function PaymentSummary({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDay } = useDateFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currency = order.saleCurrency;
  return (
    <>
      {order.payments.map((payment) => (
        <ValueRow
          key={payment.id}
          label={`${describePaymentKind(t, payment, order)} · ${formatDay(payment.paymentDate)}`}
          value={formatMoney(-payment.amount, currency, { signed: true })}
        />
      ))}
      <ValueRow
        isTotal
        label={t(order.credit > 0 ? 'payments.credit' : 'payments.amountDue')}
        value={formatMoney(order.credit || order.amountDue, currency)}
      />
      {order.deletedAt === null && (order.amountDue > 0 || order.payments.length > 0) && (
        <Row justify="space-between" wrap style={styles.actions}>
          {order.amountDue > 0 && (
            <LinkButton
              icon="add"
              label={t('payments.payment.title')}
              onPress={() => setIsSheetOpen(true)}
            />
          )}
          {order.payments.length > 0 && (
            <LinkButton
              color="primary"
              label={t('payments.historyAction')}
              onPress={() => navigation.navigate('OrderPayments', { orderId: order.id })}
            />
          )}
        </Row>
      )}
      {isSheetOpen && (
        <PaymentSheet order={order} kind="payment" onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: 4, rowGap: 22 } });
