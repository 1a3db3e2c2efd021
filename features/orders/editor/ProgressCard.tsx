import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { formatMoney } from '../../../lib/money/format';
import type { Order } from '../../../lib/orders/order';
import { calculatePaymentState } from '../../../lib/payments/payment';
import { flagAppearance } from '../flagAppearance';
import { useStatusMenu } from '../useStatusMenu';
import { USER_CHANGE, type OrderForm } from './orderForm';
import { useLiveTotals } from './useLiveTotals';

interface ProgressCardProps {
  form: OrderForm;
  savedOrder: Order | null;
}

/** Until it is touched, the switch follows the recorded payments, so raising the total turns it off. */
function PaidSwitchRow({ form, savedOrder }: ProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const { sale } = useLiveTotals(form);
  const paidSwitch = useWatch({ control: form.control, name: 'paidSwitch' });
  const recorded = calculatePaymentState(
    sale,
    savedOrder?.paidTotal ?? 0,
    savedOrder?.payments.length ?? 0,
  );
  const isPaid = paidSwitch === 'unchanged' ? recorded.paid : paidSwitch === 'on';
  const currency = form.getValues('saleCurrency');

  function describeBalance(): string | null {
    // A touched switch changes the payments on Save, so the recorded ones no longer apply.
    if (paidSwitch !== 'unchanged') return null;
    if (recorded.credit > 0)
      return t('orders.editor.overpaid', { amount: formatMoney(recorded.credit, currency) });
    return recorded.paymentStatus === 'partPaid'
      ? t('orders.editor.stillDue', { amount: formatMoney(recorded.amountDue, currency) })
      : null;
  }

  return (
    <SwitchRow
      {...flagAppearance.paid}
      title={t('orders.flags.paid.on')}
      subtitle={describeBalance()}
      value={isPaid}
      onChange={(value) => {
        const change = value ? 'on' : 'off';
        form.setValue('paidSwitch', value === recorded.paid ? 'unchanged' : change, USER_CHANGE);
      }}
    />
  );
}

export function ProgressCard({ form, savedOrder }: ProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const { statuses, showStatusMenu } = useStatusMenu();
  const [supplierPaid, shipped, statusId] = useWatch({
    control: form.control,
    name: ['supplierPaid', 'shipped', 'statusId'],
  });
  return (
    <Card title={t('orders.editor.progressTitle')} gap={4}>
      <PaidSwitchRow form={form} savedOrder={savedOrder} />
      <SwitchRow
        {...flagAppearance.supplierPaid}
        title={t('orders.flags.supplierPaid.on')}
        value={supplierPaid}
        onChange={(value) => form.setValue('supplierPaid', value, USER_CHANGE)}
      />
      <SwitchRow
        {...flagAppearance.shipped}
        title={t('orders.flags.shipped.on')}
        value={shipped}
        onChange={(value) => form.setValue('shipped', value, USER_CHANGE)}
      />
      <ListRow
        icon="flag-outline"
        tone="warning"
        title={t('orders.status')}
        value={statuses?.find(({ id }) => id === statusId)?.label ?? t('common.none')}
        onPress={() =>
          showStatusMenu({ statusId, onSelect: (id) => form.setValue('statusId', id, USER_CHANGE) })
        }
      />
    </Card>
  );
}
