import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { getPercentError } from '../../components/form/fieldErrors';
import { FormTextField } from '../../components/form/FormTextField';
import { areSharesValid } from '../../lib/pricing/calculator';
import { parseShares, type CalculatorValues } from './calculatorValues';

export function SharesCard({ control }: { control: Control<CalculatorValues> }): ReactElement {
  const { t } = useTranslation();
  const [feePercent, marginPercent] = useWatch({ control, name: ['feePercent', 'marginPercent'] });
  const shares = parseShares({ feePercent, marginPercent });
  const fieldProps = {
    control,
    layout: 'inline',
    inputMode: 'decimal',
    selectTextOnFocus: true,
    placeholder: '0',
    trailing: '%',
    validate: (text: string) => getPercentError(t, text),
  } as const;
  return (
    <Card title={t('calculator.priceHeading')} gap={10}>
      <FormTextField {...fieldProps} name="feePercent" label={t('calculator.feePercent')} />
      <FormTextField
        {...fieldProps}
        name="marginPercent"
        label={t('calculator.marginPercent')}
        hint={t('calculator.sharesHint')}
        error={shares && !areSharesValid(shares) ? t('calculator.sharesTooHigh') : undefined}
      />
    </Card>
  );
}
