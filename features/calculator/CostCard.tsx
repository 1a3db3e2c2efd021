import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { CurrencyField } from '../../components/form/CurrencyField';
import { getRateError } from '../../components/form/fieldErrors';
import { FormAmountField } from '../../components/form/FormAmountField';
import { FormTextField } from '../../components/form/FormTextField';
import { LinkButton } from '../../components/LinkButton';
import { getRateSides } from '../rates/rateText';
import type { CalculatorValues } from './calculatorValues';

interface CostCardProps {
  control: Control<CalculatorValues>;
  saleCurrency: string;
  onChangeCurrency: (currency: string) => void;
  onChooseProduct: () => void;
}

export function CostCard({
  control,
  saleCurrency,
  onChangeCurrency,
  onChooseProduct,
}: CostCardProps): ReactElement {
  const { t } = useTranslation();
  const [purchaseCurrency, rateMode] = useWatch({
    control,
    name: ['purchaseCurrency', 'rate.mode'],
  });
  const { base, quoteCurrency } = getRateSides({ purchaseCurrency, saleCurrency }, rateMode);
  return (
    <Card
      title={t('calculator.costHeading')}
      gap={10}
      trailing={
        <LinkButton icon="search" label={t('calculator.fromProduct')} onPress={onChooseProduct} />
      }
    >
      <FormAmountField
        control={control}
        name="purchasePrice"
        layout="inline"
        isEmphasized
        label={t('calculator.purchasePrice')}
        currency={purchaseCurrency}
      />
      <CurrencyField
        layout="inline"
        label={t('calculator.currency')}
        value={purchaseCurrency}
        onChange={onChangeCurrency}
      />
      {purchaseCurrency !== saleCurrency && (
        <FormTextField
          control={control}
          name="rate.text"
          layout="inline"
          inputMode="decimal"
          selectTextOnFocus
          label={`${base} =`}
          placeholder={t('rates.ratePlaceholder')}
          trailing={quoteCurrency}
          validate={(text, values) =>
            text === '' ? undefined : getRateError(t, text, values.rate.mode)
          }
        />
      )}
      <FormAmountField
        control={control}
        name="shippingShare"
        layout="inline"
        label={t('calculator.shippingShare')}
        currency={saleCurrency}
      />
    </Card>
  );
}
