import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getTextError } from '../../components/form/fieldErrors';
import { FormAmountField } from '../../components/form/FormAmountField';
import { FormTextField } from '../../components/form/FormTextField';
import { SelectField } from '../../components/form/SelectField';
import { FieldPair } from '../../components/layout/FieldPair';
import { requestDate } from '../../components/overlays/dateStore';
import { useDateFormat } from '../../hooks/useDateFormat';
import { TEXT_LIMITS } from '../../lib/database/validation';
import { formatMoney } from '../../lib/money/format';
import type { PaymentFormValues } from './usePaymentForm';

interface PaymentFieldsProps {
  form: UseFormReturn<PaymentFormValues>;
  currency: string;
  /** The largest refund. */
  maxAmount?: number;
}

export function PaymentFields({ form, currency, maxAmount }: PaymentFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const paymentDate = useWatch({ control: form.control, name: 'paymentDate' });

  function validateAmount(amount: number): string | undefined {
    if (amount === 0) return t('payments.amountZero');
    if (maxAmount === undefined || amount <= maxAmount) return undefined;
    return t('payments.refundTooLarge', { amount: formatMoney(maxAmount, currency) });
  }

  async function chooseDate(): Promise<void> {
    const date = await requestDate(paymentDate, t('payments.date'));
    if (date) form.setValue('paymentDate', date, { shouldDirty: true });
  }

  return (
    <>
      <FieldPair>
        <FormAmountField
          control={form.control}
          name="amount"
          label={t('payments.amount')}
          currency={currency}
          isRequired
          isEmphasized
          validateAmount={validateAmount}
        />
        <SelectField
          label={t('payments.date')}
          value={formatDay(paymentDate)}
          icon="calendar-outline"
          onPress={chooseDate}
        />
      </FieldPair>
      <FormTextField
        control={form.control}
        name="note"
        label={t('payments.note')}
        placeholder={t('payments.notePlaceholder')}
        validate={(text) => getTextError(t, text, TEXT_LIMITS.note)}
      />
    </>
  );
}
