import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components/Notice';
import { spacing } from '../../../constants/theme';
import { useSettings } from '../../../hooks/useSettings';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { BackupReminder } from '../../backup/BackupReminder';
import { useDraftStore } from '../editor/draftStore';

/** Reminders above the Orders list. None of them blocks it. */
export function OrderNotices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const settings = useSettings();
  const draftId = useDraftStore((state) => state.drafts[0]?.id);
  const draftContactName = useDraftStore((state) => state.drafts[0]?.contact?.name);
  return (
    <>
      {draftId !== undefined && (
        <View style={styles.notice}>
          <Notice
            tone="highlight"
            icon="create-outline"
            message={
              draftContactName
                ? t('orders.draft.forContact', { name: draftContactName })
                : t('orders.draft.unnamed')
            }
            action={{
              label: t('orders.draft.resume'),
              onPress: () => navigation.navigate('OrderEditor', { draftId }),
            }}
          />
        </View>
      )}
      {!settings.currenciesConfirmed && (
        <View style={styles.notice}>
          <Notice
            icon="swap-horizontal"
            message={t('orders.confirmCurrencies', {
              purchaseCurrency: settings.purchaseCurrency,
              saleCurrency: settings.saleCurrency,
            })}
            action={{ label: t('orders.setUp'), onPress: () => navigation.navigate('Rates') }}
          />
        </View>
      )}
      <BackupReminder />
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.cardGap } });
