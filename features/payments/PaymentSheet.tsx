import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import { useSheetDiscardGuard } from '../../components/overlays/useSheetDiscardGuard';
import { SwitchRow } from '../../components/SwitchRow';
import { ValueRow } from '../../components/ValueRow';
import { useLedgerWrite } from '../../hooks/useLedgerWrite';
import { formatMoney } from '../../lib/money/format';
import type { Order } from '../../lib/orders/order';
import { calculatePaymentState, calculateRefundDiscount } from '../../lib/payments/payment';
import { addPayment, addRefund, revertPaymentChange } from '../../lib/payments/payments';
import { PaymentFields } from './PaymentFields';
import { usePaymentForm } from './usePaymentForm';

interface PaymentSheetProps {
  order: Order;
  kind: 'payment' | 'refund';
  onClose: () => void;
}

function PaymentEntry({ order, kind, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const writeLedger = useLedgerWrite();
  const isRefund = kind === 'refund';
  const currency = order.saleCurrency;
  const { form, typedAmount, submitPayment } = usePaymentForm(
    currency,
    isRefund ? order.credit : order.amountDue,
  );
  useSheetDiscardGuard(form.formState.isDirty);
  const [raisesDiscount, setRaisesDiscount] = useState(true);
  const refundDiscount = isRefund ? calculateRefundDiscount(typedAmount, order.credit) : 0;
  const outcome = calculatePaymentState(
    order.sale - (raisesDiscount ? refundDiscount : 0),
    order.paidTotal + (isRefund ? -typedAmount : typedAmount),
    order.payments.length + 1,
  );

  function savePayment(): Promise<void> {
    return submitPayment(async (payment) => {
      const input = { ...payment, orderId: order.id };
      const result = await writeLedger(
        (database) =>
          isRefund
            ? addRefund(database, { ...input, raisesDiscount })
            : addPayment(database, input),
        {
          message: t(`payments.${kind}.recorded`, {
            amount: formatMoney(payment.amount, currency),
          }),
          undo: revertPaymentChange,
        },
      );
      if (result.ok) onClose();
    });
  }

  return (
    <>
      <PaymentFields
        form={form}
        currency={currency}
        maxAmount={isRefund ? order.paidTotal : undefined}
      />
      {refundDiscount > 0 && (
        <SwitchRow
          title={t('payments.refund.asDiscount')}
          subtitle={t(
            raisesDiscount ? 'payments.refund.lowersProfit' : 'payments.refund.becomesDue',
            { amount: formatMoney(refundDiscount, currency) },
          )}
          value={raisesDiscount}
          onChange={setRaisesDiscount}
        />
      )}
      <ValueRow
        label={t(outcome.credit > 0 ? 'payments.creditAfter' : 'payments.dueAfter')}
        value={formatMoney(outcome.credit || outcome.amountDue, currency)}
      />
      <Button label={t(`payments.${kind}.save`)} onPress={savePayment} />
    </>
  );
}

/** Records a deposit, part payment or refund on one order. */
export function PaymentSheet(props: PaymentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { order, kind, onClose } = props;
  return (
    <Sheet
      title={t(`payments.${kind}.title`)}
      subtitle={`${t('orders.orderNumber', { number: order.number })} · ${order.contact.name}`}
      onClose={onClose}
    >
      <PaymentEntry {...props} />
    </Sheet>
  );
}
