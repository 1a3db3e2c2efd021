import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { ListRow } from '../../../components/ListRow';
import { MetricRow } from '../../../components/MetricRow';
import { Notice } from '../../../components/Notice';
import { getProfitColor } from '../../../components/ProfitText';
import { useLedgerWrite } from '../../../hooks/useLedgerWrite';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import type { ContactTotals } from '../../../lib/contacts/contact';
import { formatMoney } from '../../../lib/money/format';
import { applyContactCredit } from '../../../lib/payments/contactCredit';
import { revertPaymentChange } from '../../../lib/payments/payments';
import { describeBalance } from '../describeBalance';

/** A contact's totals in one sale currency, and the way to that currency's statement. */
export function ContactTotalsCard({
  contactId,
  totals,
}: {
  contactId: string;
  totals: ContactTotals;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { saleCurrency: currency, orderCount, sale, profit, paidTotal, amountDue, credit } = totals;
  const writeLedger = useLedgerWrite();

  function applyCredit(): Promise<unknown> {
    const input = { contactId, saleCurrency: currency };
    return writeLedger((database) => applyContactCredit(database, input), {
      message: ({ amount }) => t('payments.creditUsed', { amount: formatMoney(amount, currency) }),
      undo: revertPaymentChange,
    });
  }

  return (
    <Card>
      <MetricRow
        metrics={[
          { label: t('contacts.detail.sales'), value: formatMoney(sale, currency) },
          {
            label: t('common.profit'),
            value: formatMoney(profit, currency, { signed: true }),
            color: getProfitColor(profit),
          },
          describeBalance(totals, t),
        ]}
      />
      {amountDue > 0 && credit > 0 && (
        <Notice
          message={t('contacts.detail.dueAndCredit', {
            amountDue: formatMoney(amountDue, currency),
            credit: formatMoney(credit, currency),
          })}
          action={{ label: t('payments.useCredit'), onPress: applyCredit }}
        />
      )}
      <Divider />
      <ListRow
        icon="document-text-outline"
        title={t('contacts.detail.statement')}
        subtitle={`${t('common.orderCount', { count: orderCount })} · ${t('contacts.detail.paid', { amount: formatMoney(paidTotal, currency) })}`}
        onPress={() => navigation.navigate('Statement', { contactId, currency })}
      />
    </Card>
  );
}
