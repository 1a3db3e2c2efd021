import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { getReceipt } from '../../lib/receipts/receipt';
import { DocumentScreen } from './DocumentScreen';
import { buildReceiptDocument } from './receiptDocument';

export function ReceiptScreen({ route }: StaticScreenProps<{ orderId: string }>): ReactElement {
  const { t } = useTranslation();
  const { orderId } = route.params;
  const query = useLedgerQuery(['receipt', orderId], (database) => getReceipt(database, orderId));
  const receipt = query.isError ? undefined : query.data;

  if (receipt) {
    return (
      <DocumentScreen
        document={buildReceiptDocument(receipt, t)}
        subtitle={t('receipts.order', { number: receipt.orderNumber })}
      />
    );
  }
  return (
    <ScrollScreen title={t('receipts.receipt')}>
      {receipt === null ? (
        <EmptyState
          icon="receipt-outline"
          title={t('receipts.orderMissingTitle')}
          message={t('receipts.orderMissingMessage')}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </ScrollScreen>
  );
}
