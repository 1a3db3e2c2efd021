import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Column } from '../../../components/layout/Stack';
import { ListRow } from '../../../components/ListRow';
import { EmptyState } from '../../../components/states/EmptyState';
import { useStackNavigation } from '../../../hooks/useStackNavigation';

/** The Orders tab of an empty ledger, with the other ways to start. */
export function FirstOrderState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Column style={styles.state}>
      <EmptyState
        icon="receipt-outline"
        title={t('orders.emptyTitle')}
        message={t('orders.emptyMessage')}
      />
      <Card gap={4} style={styles.options}>
        <ListRow
          icon="document-text-outline"
          tone="success"
          title={t('orders.startImport')}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon="cloud-download-outline"
          tone="info"
          title={t('orders.startRestore')}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="pricetags-outline"
          tone="highlight"
          title={t('orders.startPriceList')}
          onPress={() => navigation.navigate('PriceListLookup')}
        />
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 1 }, options: { paddingVertical: 8 } });
