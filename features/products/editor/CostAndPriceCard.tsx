import { useEffect, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { CurrencyField } from '../../../components/form/CurrencyField';
import { FormAmountField } from '../../../components/form/FormAmountField';
import { FieldPair } from '../../../components/layout/FieldPair';
import { Column } from '../../../components/layout/Stack';
import { getProfitColor } from '../../../components/ProfitText';
import { ValueRow } from '../../../components/ValueRow';
import { formatMoney } from '../../../lib/money/format';
import { formatPercent } from '../../../lib/money/percent';
import { comparePriceWithCost, type PriceComparison } from '../../../lib/products/priceComparison';
import { MissingRateNotice } from '../../rates/MissingRateNotice';
import { readPrice, type ProductFormValues } from './productForm';
import { useFormCost } from './useFormCost';

function formatProfit({ profit, margin }: PriceComparison, currency: string): string {
  const amount = formatMoney(profit, currency, { signed: true });
  return margin === null ? amount : `${amount} · ${formatPercent(margin)}`;
}

export function CostAndPriceCard({ saleCurrency }: { saleCurrency: string }): ReactElement {
  const { t } = useTranslation();
  const { control, setValue, trigger } = useFormContext<ProductFormValues>();
  const { purchaseCurrency, cost, isRateMissing } = useFormCost(saleCurrency);
  const retailPrice = readPrice(useWatch({ control, name: 'retailPrice' }), saleCurrency);
  const comparison = comparePriceWithCost(retailPrice, cost);
  const isConverted = cost !== null && purchaseCurrency !== saleCurrency;

  // The decimals that the cost may have depend on its currency.
  useEffect(() => {
    void trigger('purchasePrice');
  }, [purchaseCurrency, trigger]);

  return (
    <Card title={t('products.editor.costAndPrice')}>
      <CurrencyField
        layout="inline"
        label={t('products.editor.purchaseCurrency')}
        value={purchaseCurrency}
        onChange={(code) => setValue('purchaseCurrency', code, { shouldDirty: true })}
      />
      <FieldPair>
        <FormAmountField
          control={control}
          name="purchasePrice"
          label={t('products.editor.purchasePrice')}
          currency={purchaseCurrency}
        />
        <FormAmountField
          isEmphasized
          control={control}
          name="retailPrice"
          label={t('products.editor.retailPrice')}
          currency={saleCurrency}
          warning={comparison?.isBelowCost ? t('products.belowCost') : undefined}
        />
      </FieldPair>
      {isRateMissing && <MissingRateNotice pair={{ purchaseCurrency, saleCurrency }} />}
      {(isConverted || comparison) && (
        <Column gap={6}>
          <Divider />
          {isConverted && (
            <ValueRow
              label={t('products.editor.convertedCost', { currency: saleCurrency })}
              value={formatMoney(cost, saleCurrency)}
            />
          )}
          {comparison && (
            <ValueRow
              label={t('products.editor.profit')}
              value={formatProfit(comparison, saleCurrency)}
              valueColor={getProfitColor(comparison.profit)}
            />
          )}
        </Column>
      )}
    </Card>
  );
}
