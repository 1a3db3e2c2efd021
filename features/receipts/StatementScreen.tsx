import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { NotFoundState } from '../../components/states/NotFoundState';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useToday } from '../../hooks/useToday';
import { getStatement } from '../../lib/receipts/statement';
import { DocumentScreen } from './DocumentScreen';
import { buildStatementDocument } from './statementDocument';

type StatementScreenProps = StaticScreenProps<{ contactId: string; currency?: string }>;

export function StatementScreen({ route }: StatementScreenProps): ReactElement {
  const { t } = useTranslation();
  const { contactId } = route.params;
  const today = useToday();
  const [currency, setCurrency] = useState(route.params.currency);
  const query = useLedgerQuery(
    ['statement', contactId, currency],
    (database) => getStatement(database, contactId, currency),
    { keepsPrevious: true },
  );
  const statement = query.isError ? undefined : query.data;

  if (statement && statement.orders.length > 0) {
    return (
      <DocumentScreen
        document={buildStatementDocument(statement, today, t)}
        subtitle={statement.customerName}
      >
        {statement.currencies.length > 1 && (
          <SegmentedControl
            options={statement.currencies.map((code) => ({
              value: code,
              label: t('receipts.currencyChip', { currency: code }),
            }))}
            value={statement.currency}
            onChange={setCurrency}
          />
        )}
      </DocumentScreen>
    );
  }
  return (
    <ScrollScreen title={t('receipts.statement')} subtitle={statement?.customerName}>
      {statement === undefined && <QueryFallback query={query} />}
      {statement === null && <NotFoundState record="contact" />}
      {statement && (
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={t('receipts.settledTitle')}
          message={t('receipts.settledMessage', { name: statement.customerName })}
        />
      )}
    </ScrollScreen>
  );
}
