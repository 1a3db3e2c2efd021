import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { getPercentError } from '../../../components/form/fieldErrors';
import { TextField } from '../../../components/form/TextField';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/overlays/Sheet';
import { Text } from '../../../components/Text';
import { useLedgerWrite } from '../../../hooks/useLedgerWrite';
import { useSettings } from '../../../hooks/useSettings';
import { formatMoney } from '../../../lib/money/format';
import { formatPercentInput, parsePercent } from '../../../lib/money/percent';
import { comparePriceWithCost } from '../../../lib/products/priceComparison';
import { calculateAgentPrices } from '../../../lib/products/pricing';
import type { AgentLevel } from '../../../lib/products/product';
import { updateSettings } from '../../../lib/settings/settings';
import { LevelGrid } from './LevelGrid';

interface FillPricesFormProps {
  retailPrice: number;
  cost: number | null;
  saleCurrency: string;
  /** Receives six prices; a level without a percentage has null. */
  onFill: (agentPrices: (number | null)[]) => void;
}

function readPercent(text: string): number | null {
  const result = parsePercent(text);
  return result.ok ? result.value : null;
}

function FillPricesForm({
  retailPrice,
  cost,
  saleCurrency,
  onFill,
}: FillPricesFormProps): ReactElement {
  const { t } = useTranslation();
  const writeLedger = useLedgerWrite();
  const storedPercentages = useSettings().levelPercentages;
  const [texts, setTexts] = useState(() =>
    storedPercentages.map((basisPoints) =>
      basisPoints === null ? '' : formatPercentInput(basisPoints),
    ),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const levelPercentages = texts.map(readPercent);
  const prices = calculateAgentPrices(retailPrice, levelPercentages);
  const errors = texts.map((text) => getPercentError(t, text));
  const isBlank = texts.every((text) => text.trim() === '');

  async function fillPrices(): Promise<void> {
    setIsSubmitted(true);
    if (isBlank || errors.some(Boolean)) return;
    const result = await writeLedger((database) => updateSettings(database, { levelPercentages }));
    if (result.ok) onFill(prices);
  }

  function renderLevel(level: AgentLevel): ReactElement {
    const index = level - 1;
    const price = prices[index] ?? null;
    const priceText = price === null ? undefined : formatMoney(price, saleCurrency);
    return (
      <TextField
        layout="inline"
        label={t('products.fill.level', { level })}
        inputMode="decimal"
        selectTextOnFocus
        trailing="%"
        value={texts[index]}
        onChangeText={(text) =>
          setTexts(texts.map((other, otherIndex) => (otherIndex === index ? text : other)))
        }
        error={errors[index]}
        warning={
          comparePriceWithCost(price, cost)?.isBelowCost
            ? `${priceText} · ${t('products.belowCost')}`
            : undefined
        }
        hint={priceText ?? t('products.fill.unchanged')}
      />
    );
  }

  return (
    <>
      <LevelGrid renderLevel={renderLevel} />
      {isSubmitted && isBlank && (
        <Notice tone="danger" message={t('products.fill.percentRequired')} />
      )}
      <Button label={t('products.fill.apply')} onPress={fillPrices} />
      <Text variant="caption" color="muted" align="center">
        {t('products.fill.remembered')}
      </Text>
    </>
  );
}

/** Calculates the agent prices from percentages off the retail price. */
export function FillPricesSheet({
  onClose,
  ...formProps
}: FillPricesFormProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('products.fill.title')}
      subtitle={t('products.fill.subtitle', {
        amount: formatMoney(formProps.retailPrice, formProps.saleCurrency),
      })}
      onClose={onClose}
    >
      <FillPricesForm {...formProps} />
    </Sheet>
  );
}
