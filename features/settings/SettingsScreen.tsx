import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { Column } from '../../components/layout/Stack';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useLedgerQuery } from '../../hooks/useLedgerQuery';
import { useSettings } from '../../hooks/useSettings';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { findDefaultRate, listDefaultRates } from '../../lib/rates/rates';
import { listStatuses } from '../../lib/statuses/statuses';
import { BackupSettingsRow } from '../backup/BackupSettingsRow';
import { LockSettingsRow } from '../lock/LockSettingsRow';
import { PreferenceRows } from './PreferenceRows';

const ROW_GAP = 8;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { shopName, purchaseCurrency, saleCurrency } = useSettings();
  const { data: rates = [] } = useLedgerQuery(['defaultRates'], listDefaultRates);
  const { data: statuses = [] } = useLedgerQuery(['statuses'], listStatuses);
  const rate =
    purchaseCurrency === saleCurrency
      ? null
      : findDefaultRate(rates, purchaseCurrency, saleCurrency);
  return (
    <ScrollScreen title={t('common.settings')} subtitle={shopName ?? undefined}>
      <Card title={t('settings.shop')} gap={ROW_GAP}>
        <ListRow
          icon="swap-horizontal"
          tone="info"
          title={t('settings.currencies')}
          subtitle={
            rate
              ? `1 ${purchaseCurrency} = ${rate} ${saleCurrency}`
              : t('settings.currencyPair', { purchaseCurrency, saleCurrency })
          }
          onPress={() => navigation.navigate('Rates')}
        />
        <ListRow
          icon="flag-outline"
          tone="warning"
          title={t('settings.statuses.title')}
          subtitle={
            statuses
              .slice(0, 3)
              .map(({ label }) => label)
              .join(t('common.listSeparator')) || t('settings.statuses.subtitle')
          }
          onPress={() => navigation.navigate('Statuses')}
        />
        <ListRow
          icon="storefront-outline"
          tone="success"
          title={t('settings.shopDetails')}
          subtitle={t('settings.shopDetailsHint')}
          onPress={() => navigation.navigate('ShopDetails')}
        />
      </Card>
      <Card title={t('settings.safety')} gap={ROW_GAP}>
        <BackupSettingsRow />
        <LockSettingsRow />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title={t('orders.trash.title')}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </Card>
      <Card title={t('settings.sharing')} gap={ROW_GAP}>
        <ListRow
          icon="share-social-outline"
          tone="highlight"
          title={t('settings.priceLists')}
          onPress={() => navigation.navigate('PriceLists')}
        />
        <ListRow
          icon="pricetags-outline"
          tone="warning"
          title={t('orders.startPriceList')}
          onPress={() => navigation.navigate('PriceListLookup')}
        />
        <ListRow
          icon="download-outline"
          tone="success"
          title={t('orders.startImport')}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon="share-outline"
          tone="info"
          title={t('settings.export')}
          onPress={() => navigation.navigate('Export')}
        />
      </Card>
      <Card title={t('settings.thisPhone')} gap={ROW_GAP}>
        <PreferenceRows />
      </Card>
      <Column align="center" gap={6} style={styles.about}>
        <BrandMark size={36} />
        <Text variant="caption" color="muted">
          {[t('common.appName'), Constants.expoConfig?.version].join(' ')}
        </Text>
      </Column>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ about: { marginTop: 12 } });
