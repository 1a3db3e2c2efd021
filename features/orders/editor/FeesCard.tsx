import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { getRateError } from '../../../components/form/fieldErrors';
import { FormAmountField } from '../../../components/form/FormAmountField';
import { FormTextField } from '../../../components/form/FormTextField';
import { isRateFarFromLast, parseRate } from '../../../lib/money/rate';
import { isFeeTooLarge } from '../../../lib/orders/draftLimits';
import type { PrefillContext } from '../../../lib/orders/linePrefill';
import type { OrderDraft } from '../../../lib/orders/orderDraft';
import { parseOrderDraft } from '../../../lib/orders/parseOrderDraft';
import { calculateOrderTotals } from '../../../lib/orders/totals';
import { findDefaultRate } from '../../../lib/rates/rates';
import type { OrderForm } from './orderForm';

interface FeesCardProps {
  form: OrderForm;
  prefillContext: PrefillContext;
}

function RateField({
  form,
  prefillContext: { rates, saleCurrency },
  currency,
}: FeesCardProps & { currency: string }): ReactElement {
  const { t } = useTranslation();
  const typedRate = parseRate(useWatch({ control: form.control, name: `rates.${currency}` }) ?? '');
  const defaultRate = findDefaultRate(rates, currency, saleCurrency);
  const isFarFromDefault =
    typedRate.ok && defaultRate !== null && isRateFarFromLast(typedRate.value, defaultRate);
  return (
    <FormTextField
      control={form.control}
      name={`rates.${currency}`}
      layout="inline"
      inputMode="decimal"
      selectTextOnFocus
      label={t('orders.editor.rateLabel', { currency })}
      placeholder={t('errors.rateRequired')}
      trailing={saleCurrency}
      warning={isFarFromDefault ? t('orders.editor.rateFar', { rate: defaultRate }) : undefined}
      validate={(text, draft) => {
        // A blank rate is acceptable while no cost in its currency needs converting.
        const isNeeded = calculateOrderTotals(
          parseOrderDraft(draft),
        ).missingRateCurrencies.includes(currency);
        return isNeeded || text.trim() !== '' ? getRateError(t, text) : undefined;
      }}
    />
  );
}

export function FeesCard({ form, prefillContext }: FeesCardProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const { saleCurrency } = prefillContext;
  const foreignCurrencies = useWatch({
    control,
    name: 'lines',
    compute: (lines) =>
      Array.from(new Set(lines.map((line) => line.purchaseCurrency))).filter(
        (currency) => currency !== saleCurrency,
      ),
  });
  const feeProps = { control, currency: saleCurrency, layout: 'inline' } as const;

  function getTotalError(
    draft: OrderDraft,
    field: 'shippingFee' | 'otherFees',
  ): string | undefined {
    return isFeeTooLarge(draft, field) ? t('errors.ledger.totalTooLarge') : undefined;
  }

  return (
    <Card title={t('orders.editor.feesTitle')} gap={8}>
      {foreignCurrencies.map((currency) => (
        <RateField key={currency} form={form} prefillContext={prefillContext} currency={currency} />
      ))}
      <FormAmountField
        {...feeProps}
        name="shippingFee"
        label={t('orders.shippingCharged')}
        validateAmount={(_, draft) => getTotalError(draft, 'shippingFee')}
      />
      <FormAmountField
        {...feeProps}
        name="discount"
        label={t('orders.discount')}
        validateAmount={(_, draft) =>
          calculateOrderTotals(parseOrderDraft(draft)).violation === 'discountTooLarge'
            ? t('errors.ledger.discountTooLarge')
            : undefined
        }
      />
      <FormAmountField
        {...feeProps}
        name="otherFees"
        label={t('orders.otherFees')}
        validateAmount={(_, draft) => getTotalError(draft, 'otherFees')}
      />
    </Card>
  );
}
