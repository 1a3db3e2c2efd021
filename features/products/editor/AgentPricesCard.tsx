import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { FormAmountField } from '../../../components/form/FormAmountField';
import { LinkButton } from '../../../components/LinkButton';
import { Text } from '../../../components/Text';
import { formatAmountInput } from '../../../lib/money/format';
import { formatPercent } from '../../../lib/money/percent';
import { comparePriceWithCost } from '../../../lib/products/priceComparison';
import { AGENT_LEVELS, type AgentLevel } from '../../../lib/products/product';
import { FillPricesSheet } from './FillPricesSheet';
import { LevelGrid } from './LevelGrid';
import { getAgentPriceName, readPrice, type ProductFormValues } from './productForm';
import { useFormCost } from './useFormCost';

interface AgentPriceFieldProps {
  level: AgentLevel;
  cost: number | null;
  saleCurrency: string;
}

function AgentPriceField({ level, cost, saleCurrency }: AgentPriceFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<ProductFormValues>();
  const name = getAgentPriceName(level);
  const comparison = comparePriceWithCost(
    readPrice(useWatch({ control, name }), saleCurrency),
    cost,
  );
  const margin = comparison?.margin ?? null;
  return (
    <FormAmountField
      control={control}
      name={name}
      label={t('common.level', { level })}
      currency={saleCurrency}
      warning={comparison?.isBelowCost ? t('products.belowCost') : undefined}
      hint={
        margin === null
          ? undefined
          : t('products.editor.margin', { percent: formatPercent(margin) })
      }
    />
  );
}

export function AgentPricesCard({ saleCurrency }: { saleCurrency: string }): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValue, setError } = useFormContext<ProductFormValues>();
  const { cost } = useFormCost(saleCurrency);
  // The retail price that the open sheet calculates from; null while it is closed.
  const [basePrice, setBasePrice] = useState<number | null>(null);

  function openFillSheet(): void {
    const retailPrice = readPrice(getValues('retailPrice'), saleCurrency);
    if (retailPrice === null)
      setError(
        'retailPrice',
        { message: t('products.fill.retailRequired') },
        { shouldFocus: true },
      );
    setBasePrice(retailPrice);
  }

  function fillPrices(prices: (number | null)[]): void {
    for (const level of AGENT_LEVELS) {
      const price = prices[level - 1] ?? null;
      if (price !== null)
        setValue(getAgentPriceName(level), formatAmountInput(price, saleCurrency), {
          shouldDirty: true,
          shouldValidate: true,
        });
    }
    setBasePrice(null);
  }

  return (
    <Card
      title={t('products.editor.agentPrices')}
      trailing={<LinkButton label={t('products.fill.open')} onPress={openFillSheet} />}
    >
      <LevelGrid
        renderLevel={(level) => (
          <AgentPriceField level={level} cost={cost} saleCurrency={saleCurrency} />
        )}
      />
      <Text variant="caption" color="muted">
        {t('products.editor.agentPricesHint')}
      </Text>
      {basePrice !== null && (
        <FillPricesSheet
          retailPrice={basePrice}
          cost={cost}
          saleCurrency={saleCurrency}
          onFill={fillPrices}
          onClose={() => setBasePrice(null)}
        />
      )}
    </Card>
  );
}
