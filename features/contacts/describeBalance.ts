import type { TFunction } from 'i18next';

import type { Metric } from '../../components/MetricRow';
import type { ContactTotals } from '../../lib/contacts/contact';
import { formatMoney } from '../../lib/money/format';

/** The label says which way the money is owed, so the amount has no sign. */
export function describeBalance({ balance, saleCurrency }: ContactTotals, t: TFunction): Metric {
  const value = formatMoney(Math.abs(balance), saleCurrency);
  if (balance < 0) return { label: t('contacts.balance.credit'), value, color: 'info' };
  return { label: t('contacts.balance.owes'), value, color: balance > 0 ? 'warning' : 'muted' };
}
