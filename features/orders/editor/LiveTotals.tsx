import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FooterTotal } from '../../../components/layout/FooterTotal';
import { getProfitColor } from '../../../components/ProfitText';
import { formatMoney } from '../../../lib/money/format';
import { calculateMargin, formatPercent } from '../../../lib/money/percent';
import type { OrderForm } from './orderForm';
import { useLiveTotals } from './useLiveTotals';
import { useTotalsValidation } from './useTotalsValidation';

/** The total and profit in the editor's footer. A profit that would be wrong is not shown. */
export function LiveTotals({
  form,
  boxShare,
}: {
  form: OrderForm;
  boxShare?: number;
}): ReactElement {
  const { t } = useTranslation();
  const { sale, cost, profit, violation, missingCostCount } = useLiveTotals(form, boxShare);
  useTotalsValidation(form, violation);
  const currency = form.getValues('saleCurrency');
  const isSaleValid = violation === null || violation === 'rateRequired';

  function getCaution(): string | null {
    if (violation === 'rateRequired') return t('orders.editor.rateMissing');
    if (violation) return t(`errors.ledger.${violation}`);
    return missingCostCount > 0 ? t('orders.costMissing') : null;
  }

  function formatProfit(): string {
    const margin = calculateMargin(sale, cost);
    const profitText = t('orders.editor.profitLine', { profit: formatMoney(profit, currency) });
    return margin === null ? profitText : `${profitText} · ${formatPercent(margin)}`;
  }

  const caution = getCaution();
  return (
    <FooterTotal
      total={isSaleValid ? formatMoney(sale, currency) : null}
      caption={caution ?? formatProfit()}
      captionColor={caution ? 'warning' : getProfitColor(profit)}
    />
  );
}
