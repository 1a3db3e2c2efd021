import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Column, Row } from '../../components/layout/Stack';
import { MetricRow } from '../../components/MetricRow';
import { Text } from '../../components/Text';
import { IconTile } from '../../components/Tile';
import { formatMoney } from '../../lib/money/format';
import type { Calculation, CalculationFailure } from './calculatorValues';

interface ResultCardProps {
  result: Calculation | CalculationFailure;
  currency: string;
}

/** Keeps its layout without a result, so that the fields below do not move during typing. */
export function ResultCard({ result, currency }: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  const calculation = typeof result === 'string' ? null : result;

  function formatAmount(amount: number | undefined, signed = false): string {
    return amount === undefined ? '–' : formatMoney(amount, currency, { signed });
  }

  return (
    <Card>
      <Row gap={12}>
        <IconTile icon="pricetag-outline" tone="warning" size={52} />
        <Column grow accessible aria-live="polite">
          <Text variant="caption" color="muted">
            {t('calculator.suggestedPrice')}
          </Text>
          {typeof result === 'string' ? (
            <Text
              variant="caption"
              weight="medium"
              color={result === 'tooLarge' ? 'danger' : 'text'}
            >
              {t(`calculator.failures.${result}`)}
            </Text>
          ) : (
            <Text variant="display" color="primary">
              {formatAmount(result.suggestedPrice)}
            </Text>
          )}
        </Column>
      </Row>
      <Divider />
      <MetricRow
        metrics={[
          { label: t('calculator.landedCost'), value: formatAmount(calculation?.landedCost) },
          { label: t('calculator.fee'), value: formatAmount(calculation?.fee) },
          {
            label: t('calculator.profitPerUnit'),
            value: formatAmount(calculation?.profit, true),
            color: calculation ? 'success' : 'primary',
          },
        ]}
      />
    </Card>
  );
}
